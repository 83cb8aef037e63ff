import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildMailRecipient } from '../../factories/inbox';
import { mockPendingResponse, mockResponse } from '../../support/mockApi';
import {
  ANA_ROW,
  LOG_ROUTE,
  LUIS_ROW,
  RECIPIENTS_ROUTE,
  ana,
  luis,
  notice,
  renderLogMail,
} from '../../support/renderLogMail';
import { setOffline } from '../../support/renderScreen';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../support/userActions';

/** Presses without waiting for the tap guard to end. */
function pressRow(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function listIdempotencyKeys(requests) {
  return requests.map(request => request.headers['idempotency-key']);
}

it('logs with one tap and stays open', async () => {
  const { isScreenOpen } = await renderLogMail();

  await pressButton(ANA_ROW);

  expect(
    await screen.findByText('1 logged. Last: letter for Ana Díaz'),
  ).toBeOnTheScreen();
  expect(isScreenOpen()).toBe(true);
});

it('keeps only the type for the next recipient', async () => {
  const { logRequests } = await renderLogMail();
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
  const { navigations } = await renderLogMail();
  await pressButton(ANA_ROW);

  await pressButton('Edit');

  expect(navigations).toEqual([
    { name: 'EditMail', params: { noticeId: notice.id } },
  ]);
});

it('describes the last notice as it is saved now', async () => {
  await renderLogMail({
    savedNotice: { ...notice, type: 'package', member: luis },
  });

  await pressButton(ANA_ROW);

  expect(
    await screen.findByText(/Last: package for Luis Vega/),
  ).toBeOnTheScreen();
});

describe('the rows', () => {
  it("log a company's mail to its contact", async () => {
    const { logRequests } = await renderLogMail({
      companies: [{ id: 'company-1', name: 'Northlight', contact: luis }],
    });

    await pressButton(/No name on it: goes to Luis Vega/);

    await screen.findByText('1 logged.');
    expect(logRequests[0].body.memberId).toBe(luis.id);
  });

  it('offer no action for someone who has left', async () => {
    await renderLogMail({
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
    await renderLogMail({ members: [buildMailRecipient(overrides)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('are not refetched after a log', async () => {
    const { recipientRequests } = await renderLogMail();

    await pressButton(ANA_ROW);

    await screen.findByText('1 logged.');
    expect(recipientRequests).toHaveLength(1);
  });

  it('are removed while a search loads', async () => {
    await renderLogMail();
    mockPendingResponse(RECIPIENTS_ROUTE);

    fillFields({ 'Name or company': 'luis' });

    expect(screen.queryByText('Ana Díaz')).not.toBeOnTheScreen();
  });

  it('stay when a log empties the search', async () => {
    await renderLogMail({ members: [ana] });
    mockResponse(RECIPIENTS_ROUTE, { members: [luis], companies: [] });
    fillFields({ 'Name or company': 'luis' });
    await screen.findByText('Luis Vega');
    mockPendingResponse(RECIPIENTS_ROUTE);

    await pressButton(LUIS_ROW);

    expect(screen.getByLabelText('Name or company')).toHaveDisplayValue('');
    expect(screen.getByText('Luis Vega')).toBeOnTheScreen();
  });

  it('are disabled offline', async () => {
    await renderLogMail();

    setOffline();

    expect(screen.getByRole('button', { name: ANA_ROW })).toBeDisabled();
  });
});

it('reports being offline in the status line, since a banner would move the rows', async () => {
  await renderLogMail();

  setOffline();

  expect(
    screen.queryByRole('alert', { name: /^Offline/ }),
  ).not.toBeOnTheScreen();
  expect(screen.getByText('Offline. Reconnect to log mail.')).toBeOnTheScreen();
});

describe('fast taps', () => {
  it('log once on one row', async () => {
    const { logRequests } = await renderLogMail();
    await pressRow(ANA_ROW);

    await pressButton(ANA_ROW);

    await screen.findByText('1 logged.');
    expect(logRequests).toHaveLength(1);
  });

  it('do not repeat an entry that is in flight', async () => {
    await renderLogMail();
    mockPendingResponse(LOG_ROUTE);

    await pressButton(ANA_ROW);

    expect(screen.getByRole('button', { name: ANA_ROW })).toBeDisabled();
  });

  it('log on two rows at once, each with its own key', async () => {
    await renderLogMail();
    const requests = mockPendingResponse(LOG_ROUTE);

    await pressRow(ANA_ROW);
    await pressRow(LUIS_ROW);

    await waitFor(() =>
      expect(new Set(listIdempotencyKeys(requests)).size).toBe(2),
    );
  });
});
