import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import MailNoticeScreen from '../../src/screens/inbox/MailNoticeScreen';
import { PHOTO_URL, buildMailNotice } from '../factories/inbox';
import {
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../support/mockApi';
import { renderScreen, setOffline } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const route = 'GET /mail-notices/{mailNoticeId}';
const requestRoute = 'POST /mail-notices/{mailNoticeId}/request';
const params = { noticeId: 'notice-1' };
const forwardedFields = {
  status: 'forwarded',
  forwardAddress: '7 Elm Street',
  trackingNumber: '1Z999',
};

async function openNotice(overrides) {
  mockResponse(route, buildMailNotice(overrides));
  const view = renderScreen(MailNoticeScreen, { params });
  await screen.findByText('Fenwick Print');
  return view;
}

it('shows the loaded content', async () => {
  mockResponse(route, buildMailNotice());

  renderScreen(MailNoticeScreen, { params });

  expect(await screen.findByText('Fenwick Print')).toBeOnTheScreen();
});

it('marks unread mail as read', async () => {
  const requests = mockPendingResponse(
    'POST /mail-notices/{mailNoticeId}/read',
  );

  await openNotice({ read: false });

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('opens the photo at full size', async () => {
  const { navigations } = await openNotice({ photoUrl: PHOTO_URL });

  await pressButton('View photo');

  expect(navigations).toEqual([{ name: 'MailPhotos', params }]);
});

it.each([
  ['scan', [/^Scan/]],
  ['discard', [/^Discard/, 'Ask to discard']],
])('sends a %s request', async (action, buttonNames) => {
  const requests = mockResponse(
    requestRoute,
    buildMailNotice({ requestedAction: action }),
  );
  await openNotice();

  for (const name of buttonNames) await pressButton(name);

  await screen.findByText('Request sent to reception');
  expect(requests.map(request => request.body)).toEqual([{ action }]);
});

it('reports a refused request', async () => {
  mockError(requestRoute, 409, 'mail_closed');
  await openNotice();

  await pressButton(/^Scan/);

  expect(
    await screen.findByText('This mail is no longer at reception.'),
  ).toBeOnTheScreen();
});

it('opens the form on Forward', async () => {
  const { navigations } = await openNotice();

  await pressButton(/^Forward/);

  expect(navigations).toEqual([
    {
      name: 'ForwardMail',
      params,
    },
  ]);
});

it('offers the requests again after a withdrawal', async () => {
  await openNotice({ requestedAction: 'scan' });
  mockResponse(
    'DELETE /mail-notices/{mailNoticeId}/request',
    buildMailNotice(),
  );
  mockResponse(route, buildMailNotice());

  await pressButton('Withdraw request');

  expect(await screen.findByText("Can't pick it up?")).toBeOnTheScreen();
});

it('shows the tracking number of forwarded mail instead of the requests', async () => {
  await openNotice(forwardedFields);

  expect(screen.getByText('1Z999')).toBeOnTheScreen();
  expect(screen.queryByText("Can't pick it up?")).not.toBeOnTheScreen();
});

it('hides the pages of an unfinished scan', async () => {
  await openNotice({ requestedAction: 'scan', scanPageUrls: [PHOTO_URL] });

  expect(screen.queryByText('Page 1')).not.toBeOnTheScreen();
});

it('disables the requests when offline', async () => {
  await openNotice();

  setOffline();

  expect(screen.getByRole('button', { name: /^Scan/ })).toBeDisabled();
});

it('undoes a withdrawal with its address', async () => {
  await openNotice({
    requestedAction: 'forward',
    forwardAddress: '7 Elm Street',
  });
  mockResponse(
    'DELETE /mail-notices/{mailNoticeId}/request',
    buildMailNotice(),
  );
  mockResponse(route, buildMailNotice());
  const requests = mockResponse(requestRoute, buildMailNotice());
  await pressButton('Withdraw request');
  await screen.findByText("Can't pick it up?");

  await pressButton('Undo');

  await screen.findByText('Undone');
  expect(requests[0].body).toEqual({
    action: 'forward',
    forwardAddress: '7 Elm Street',
  });
});

it('limits a tracking link to the width of its row', async () => {
  const trackingNumber = `https://carrier.example/${'9'.repeat(80)}`;

  await openNotice({ ...forwardedFields, trackingNumber });

  expect(screen.getByText(trackingNumber)).toHaveStyle({ maxWidth: '100%' });
});

it('marks mail as read only in the foreground', async () => {
  const requests = mockPendingResponse(
    'POST /mail-notices/{mailNoticeId}/read',
  );
  focusManager.setFocused(false);
  const { queryClient } = await openNotice({ read: false });
  const backgroundWriteCount = queryClient.isMutating();

  await act(async () => focusManager.setFocused(true));

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(backgroundWriteCount).toBe(0);
});
