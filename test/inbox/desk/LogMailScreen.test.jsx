import { screen, userEvent, waitFor } from '@testing-library/react-native';
import LogMailScreen from '../../../src/screens/inbox/desk/LogMailScreen';
import {
  PICKED_PHOTO,
  buildDeskMailNotice,
  buildMailRecipient,
} from '../../factories/inbox';
import {
  mockDelayedResponse,
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';
import { renderLoadedDeskScreen, setOffline } from '../../support/renderScreen';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../support/userActions';

const logRoute = 'POST /desk/mail-notices';
const noticeRoute = 'GET /desk/mail-notices/{mailNoticeId}';
const recipientsRoute = 'GET /desk/mail-notices/recipients';
const uploadRoute = 'PUT /desk/mail-notices/{mailNoticeId}/photo';
const notice = buildDeskMailNotice({ type: 'letter' });
const ana = buildMailRecipient();
const luis = buildMailRecipient({ id: 'member-3', name: 'Luis Vega' });
const ANA_ROW = /^Log .* for Ana Díaz/;
const LUIS_ROW = /^Log .* for Luis Vega/;
const photoPicker = { pickPhoto: jest.fn(async () => PICKED_PHOTO) };

async function openLog({
  members = [ana, luis],
  companies = [],
  savedNotice = notice,
} = {}) {
  // The later mocks take precedence over this path parameter.
  mockResponse(noticeRoute, savedNotice);
  mockResponse('GET /desk/mail-notices/recent-senders', {
    senders: ['Tax Office'],
  });
  const recipientRequests = mockResponse(recipientsRoute, {
    members,
    companies,
  });
  const logRequests = mockResponse(logRoute, notice);
  const view = await renderLoadedDeskScreen(LogMailScreen, {
    deviceServices: { photoPicker },
  });
  return { ...view, logRequests, recipientRequests };
}

/** Presses without waiting for the tap guard to end. */
function pressRow(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function listIdempotencyKeys(requests) {
  return requests.map(request => request.headers['idempotency-key']);
}

it('logs with one tap and stays open', async () => {
  const { isScreenOpen } = await openLog();

  await pressButton(ANA_ROW);

  expect(
    await screen.findByText('1 logged. Last: letter for Ana Díaz'),
  ).toBeOnTheScreen();
  expect(isScreenOpen()).toBe(true);
});

it('keeps only the type for the next recipient', async () => {
  const { logRequests } = await openLog();
  await pressControl('tab', 'Package');
  await pressButton('One more');
  await pressButton('From Tax Office');

  await pressButton(ANA_ROW);
  await pressButton(LUIS_ROW);

  await screen.findByText('3 logged.');
  expect(logRequests.map(request => request.body)).toEqual([
    { memberId: ana.id, type: 'package', count: 2, sender: 'Tax Office' },
    { memberId: luis.id, type: 'package', count: 1, sender: '' },
  ]);
});

it('opens the last notice with Edit', async () => {
  const { navigations } = await openLog();
  await pressButton(ANA_ROW);

  await pressButton('Edit');

  expect(navigations).toEqual([
    { name: 'EditMail', params: { noticeId: notice.id } },
  ]);
});

it('describes the last notice as it is saved now', async () => {
  await openLog({ savedNotice: { ...notice, type: 'package', member: luis } });

  await pressButton(ANA_ROW);

  expect(
    await screen.findByText(/Last: package for Luis Vega/),
  ).toBeOnTheScreen();
});

describe('the rows', () => {
  it("log a company's mail to its contact", async () => {
    const { logRequests } = await openLog({
      companies: [{ id: 'company-1', name: 'Northlight', contact: luis }],
    });

    await pressButton(/No name on it: goes to Luis Vega/);

    await screen.findByText('1 logged.');
    expect(logRequests[0].body.memberId).toBe(luis.id);
  });

  it('offer no action for someone who has left', async () => {
    await openLog({
      members: [{ ...ana, hasLeft: true, lastDay: '2027-01-31' }],
    });

    expect(screen.getByText(/^Left on Jan 31/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: ANA_ROW }),
    ).not.toBeOnTheScreen();
  });

  it.each([
    [{ notificationsEnabled: false }, "Won't be notified"],
    [{ standingMailAction: 'forward' }, 'Always forwards'],
  ])('note %j', async (overrides, expectedText) => {
    await openLog({ members: [buildMailRecipient(overrides)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('are not refetched after a log', async () => {
    const { recipientRequests } = await openLog();

    await pressButton(ANA_ROW);

    await screen.findByText('1 logged.');
    expect(recipientRequests).toHaveLength(1);
  });

  it('are removed while a search loads', async () => {
    await openLog();
    mockPendingResponse(recipientsRoute);

    fillFields({ 'Name or company': 'luis' });

    expect(screen.queryByText('Ana Díaz')).not.toBeOnTheScreen();
  });

  it('stay when a log empties the search', async () => {
    await openLog({ members: [ana] });
    mockResponse(recipientsRoute, { members: [luis], companies: [] });
    fillFields({ 'Name or company': 'luis' });
    await screen.findByText('Luis Vega');
    mockPendingResponse(recipientsRoute);

    await pressButton(LUIS_ROW);

    expect(screen.getByLabelText('Name or company')).toHaveDisplayValue('');
    expect(screen.getByText('Luis Vega')).toBeOnTheScreen();
  });

  it('are disabled offline', async () => {
    await openLog();

    setOffline();

    expect(screen.getByRole('button', { name: ANA_ROW })).toBeDisabled();
  });
});

it('reports being offline in the status line, since a banner would move the rows', async () => {
  await openLog();

  setOffline();

  expect(
    screen.queryByRole('alert', { name: /^Offline/ }),
  ).not.toBeOnTheScreen();
  expect(screen.getByText('Offline. Reconnect to log mail.')).toBeOnTheScreen();
});

describe('fast taps', () => {
  it('log once on one row', async () => {
    const { logRequests } = await openLog();
    await pressRow(ANA_ROW);

    await pressButton(ANA_ROW);

    await screen.findByText('1 logged.');
    expect(logRequests).toHaveLength(1);
  });

  it('do not repeat an entry that is in flight', async () => {
    await openLog();
    mockPendingResponse(logRoute);

    await pressButton(ANA_ROW);

    expect(screen.getByRole('button', { name: ANA_ROW })).toBeDisabled();
  });

  it('log on two rows at once, each with its own key', async () => {
    await openLog();
    const requests = mockPendingResponse(logRoute);

    await pressRow(ANA_ROW);
    await pressRow(LUIS_ROW);

    await waitFor(() =>
      expect(new Set(listIdempotencyKeys(requests)).size).toBe(2),
    );
  });
});

describe('a failed log', () => {
  async function failLog(status = 500, code = 'server_error') {
    const view = await openLog();
    const failedRequests = mockError(logRoute, status, code);
    await pressButton('From Tax Office');
    await pressButton(ANA_ROW);
    await screen.findByText('Review');
    return {
      ...view,
      failedRequests,
      logRequests: mockResponse(logRoute, notice),
    };
  }

  it.each([
    [500, 'server_error', 'Not logged: letter for Ana Díaz'],
    [503, 'database_unavailable', 'Not confirmed: letter for Ana Díaz'],
  ])(
    'with status %i stays on screen after a later success',
    async (status, code, expectedText) => {
      const { logRequests } = await failLog(status, code);

      await pressButton(LUIS_ROW);

      await waitFor(() => expect(logRequests).toHaveLength(1));
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it.each([[[/^Retry letter for Ana/]], [['Review', 'Try again']]])(
    'is resent unchanged through %p',
    async buttonNames => {
      const { failedRequests, logRequests } = await failLog();

      for (const name of buttonNames) await pressButton(name);

      await screen.findByText('1 logged.');
      expect(logRequests).toEqual(failedRequests);
    },
  );

  it('cannot be resent from the sheet after a refusal', async () => {
    await failLog(422, 'mail_recipient_left');

    await pressButton('Review');

    expect(screen.getByText(/This member has left/)).toBeOnTheScreen();
    expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
  });

  it('asks before the screen is left', async () => {
    const { goBack, isScreenOpen } = await failLog();

    await goBack();

    expect(await screen.findByText('Leave without logging?')).toBeOnTheScreen();
    expect(isScreenOpen()).toBe(true);
  });

  it('is reported after the screen was left', async () => {
    const { goBack } = await openLog();
    const { sendResponse } = mockDelayedResponse(logRoute);
    await pressButton(ANA_ROW);
    await goBack();

    await sendResponse({ code: 'server_error' }, 500);

    expect(
      await screen.findByText("“Log letter for Ana Díaz” didn't go through"),
    ).toBeOnTheScreen();
  });
});

describe('the photo', () => {
  async function logWithPhoto() {
    const view = await openLog();
    await pressButton('Add photo');
    await pressButton('Camera');
    await pressButton(ANA_ROW);
    await screen.findByText('1 logged.', { includeHiddenElements: true });
    return view;
  }

  it('is uploaded to the new notice', async () => {
    const uploads = mockResponse(uploadRoute, notice);

    await logWithPhoto();

    await waitFor(() => expect(uploads).toHaveLength(1));
    expect(uploads[0].params).toEqual({ mailNoticeId: notice.id });
  });

  it('is not needed when the camera is denied', async () => {
    photoPicker.pickPhoto.mockRejectedValueOnce({ code: 'camera_denied' });
    await openLog();
    await pressButton('Add photo');
    await pressButton('Camera');
    await screen.findByText(/can't use the camera/);
    await pressButton('Close');

    await pressButton(ANA_ROW);

    expect(await screen.findByText('1 logged.')).toBeOnTheScreen();
  });

  it.each([
    [413, 'photo_file_too_large', 'That photo is larger than 15 MB.'],
    [422, 'photo_too_large', /50 megapixels at most/],
  ])('names the limit after a %i %s', async (status, code, expectedText) => {
    mockError(uploadRoute, status, code);

    await logWithPhoto();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
  });

  it('is resent without logging the mail again', async () => {
    mockError(uploadRoute, 500, 'server_error');
    const { logRequests } = await logWithPhoto();
    await screen.findByText('Try again');
    const uploads = mockResponse(uploadRoute, notice);

    await pressButton('Try again');

    await waitFor(() => expect(uploads).toHaveLength(1));
    expect(logRequests).toHaveLength(1);
  });
});
