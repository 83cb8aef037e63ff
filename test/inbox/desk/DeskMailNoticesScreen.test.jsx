import { act, screen, waitFor } from '@testing-library/react-native';
import { invalidateKeys } from '../../../src/api/client/requestHooks';
import { MAIL_NOTICES_KEY } from '../../../src/api/inbox/queryKeys';
import { NEW_ITEM_DELAY_MS } from '../../../src/components/inbox/mail/WaitingMailList';
import DeskMailNoticesScreen from '../../../src/screens/inbox/desk/DeskMailNoticesScreen';
import {
  buildDeskMailNotice,
  buildWaitingMailPage,
} from '../../factories/inbox';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen, setOffline } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const route = 'GET /desk/mail-notices';
const waitingRoute = 'GET /desk/mail-notices/waiting';
const collectRoute = 'POST /desk/mail-notices/collect';
const notices = [
  buildDeskMailNotice(),
  buildDeskMailNotice({ id: 'notice-2' }),
];
const batch = { recipientId: 'member-1', noticeIds: ['notice-1', 'notice-2'] };

async function openLog(waitingNotices = notices) {
  mockResponse(waitingRoute, buildWaitingMailPage(waitingNotices));
  const view = renderDeskScreen(DeskMailNoticesScreen);
  await screen.findByText('Ana Díaz');
  return view;
}

it('counts the waiting mail', async () => {
  await openLog();

  expect(screen.getByText('2 items for 1 member')).toBeOnTheScreen();
});

it("collects a member's listed items at once", async () => {
  await openLog();
  const requests = mockResponse(collectRoute, { notices });
  mockResponse(waitingRoute, buildWaitingMailPage([]));

  await pressButton('Mark 2 collected: Ana Díaz');

  await screen.findByText('No mail waiting');
  expect(requests[0].body).toEqual(batch);
});

it('reopens the same items on Undo', async () => {
  await openLog();
  mockResponse(collectRoute, { notices });
  const requests = mockResponse('POST /desk/mail-notices/reopen', { notices });
  await pressButton('Mark 2 collected: Ana Díaz');

  await pressButton('Undo');

  await screen.findByText('Undone');
  expect(requests[0].body).toEqual(batch);
});

it('delays the collection of an item that has just appeared', async () => {
  const { queryClient } = await openLog(notices.slice(0, 1));
  await act(() => jest.advanceTimersByTimeAsync(NEW_ITEM_DELAY_MS));
  mockResponse(waitingRoute, buildWaitingMailPage(notices));

  act(() => invalidateKeys(queryClient, [MAIL_NOTICES_KEY]));

  const button = await screen.findByRole('button', { name: /^Mark 2/ });
  expect(button).toBeDisabled();
  await act(() => jest.advanceTimersByTimeAsync(NEW_ITEM_DELAY_MS));
  expect(button).toBeEnabled();
});

it('disables Mark collected when offline', async () => {
  await openLog();

  setOffline();

  expect(
    screen.getByRole('button', { name: /^Mark 2 collected/ }),
  ).toBeDisabled();
});

it.each([
  [{ flagged: true }, 'Unread over 4 hours'],
  [{ requestedAction: 'scan' }, 'Scan requested'],
])('labels mail with %j', async (overrides, expectedText) => {
  await openLog([buildDeskMailNotice(overrides)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('searches within the selected status', async () => {
  const requests = mockResponse(route, buildPage([buildDeskMailNotice()]));
  renderDeskScreen(DeskMailNoticesScreen, { params: { status: 'closed' } });

  fillFields({ 'Member, company or sender': 'bank' });

  await waitFor(() =>
    expect(requests.at(-1).query).toEqual({ status: 'closed', query: 'bank' }),
  );
});

it('says that a search found nothing', async () => {
  await openLog();
  mockResponse(waitingRoute, buildWaitingMailPage([]));

  fillFields({ 'Member, company or sender': 'bank' });

  expect(await screen.findByText('No mail found')).toBeOnTheScreen();
});
