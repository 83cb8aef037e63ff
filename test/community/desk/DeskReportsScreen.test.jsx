import { screen } from '@testing-library/react-native';
import DeskReportsScreen from '../../../src/screens/community/desk/DeskReportsScreen';
import { buildReport } from '../../factories/community';
import { buildPage } from '../../factories/page';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const RESOLVE_ROUTE = 'POST /desk/reports/{reportId}/resolve';
const REPORTS = buildPage([buildReport()]);

it('shows the loaded content', async () => {
  mockResponse('GET /desk/reports', REPORTS);

  renderDeskScreen(DeskReportsScreen);

  expect(await screen.findByText('Buy now!')).toBeOnTheScreen();
});

it('shows the empty state after the last report is resolved', async () => {
  mockResponse('GET /desk/reports', REPORTS);
  const requests = mockResponse(RESOLVE_ROUTE, buildReport());
  renderDeskScreen(DeskReportsScreen);
  await screen.findByText('Buy now!');
  mockResponse('GET /desk/reports', buildPage([]));

  await pressButton(/^Resolve:/);

  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
  expect(requests[0].params).toEqual({ reportId: 'report-1' });
});

it('shows why resolving failed', async () => {
  mockResponse('GET /desk/reports', REPORTS);
  mockError(RESOLVE_ROUTE, 500, 'server_error');
  renderDeskScreen(DeskReportsScreen);

  await pressButton(/^Resolve:/);

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

it("opens the sender's Desk page", async () => {
  mockResponse('GET /desk/reports', REPORTS);
  const { navigations } = renderDeskScreen(DeskReportsScreen);

  await pressButton(/^View sender/);

  expect(navigations).toEqual([
    { name: 'DeskMember', params: { memberId: 'member-2' } },
  ]);
});

it('undoes Resolve', async () => {
  mockResponse('GET /desk/reports', REPORTS);
  mockResponse(RESOLVE_ROUTE, buildReport());
  const requests = mockResponse(
    'POST /desk/reports/{reportId}/reopen',
    buildReport(),
  );
  renderDeskScreen(DeskReportsScreen);
  await pressButton(/^Resolve:/);

  await pressButton('Undo');

  await screen.findByText('Undone');
  expect(requests[0].params).toEqual({ reportId: 'report-1' });
});
