import { screen, waitFor } from '@testing-library/react-native';
import DeskMailNoticesScreen from '../../../src/screens/inbox/desk/DeskMailNoticesScreen';
import { buildDeskMailNotice } from '../../factories/inbox';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen, setOffline } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const route = 'GET /desk/mail-notices';

async function openLog(overrides) {
  mockResponse(route, buildPage([buildDeskMailNotice(overrides)]));
  renderDeskScreen(DeskMailNoticesScreen);
  await screen.findByText('Ana Díaz');
}

it('shows the loaded content', async () => {
  mockResponse(route, buildPage([buildDeskMailNotice()]));

  renderDeskScreen(DeskMailNoticesScreen);

  expect(await screen.findByText('Ana Díaz')).toBeOnTheScreen();
});

it('removes collected mail from the waiting list', async () => {
  await openLog();
  mockResponse(
    'POST /desk/mail-notices/{mailNoticeId}/collect',
    buildDeskMailNotice({ status: 'collected' }),
  );
  mockResponse(route, buildPage([]));

  await pressButton(/^Mark collected/);

  expect(await screen.findByText('No mail waiting')).toBeOnTheScreen();
});

it('disables Mark collected when offline', async () => {
  await openLog();

  setOffline();

  expect(
    screen.getByRole('button', { name: /^Mark collected/ }),
  ).toBeDisabled();
});

it.each([
  [{ flagged: true }, 'Unread over 4 hours'],
  [{ requestedAction: 'scan' }, 'Scan requested'],
])('labels mail with %j', async (overrides, expectedText) => {
  await openLog(overrides);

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
  mockResponse(route, buildPage([]));

  fillFields({ 'Member, company or sender': 'bank' });

  expect(await screen.findByText('No mail found')).toBeOnTheScreen();
});
