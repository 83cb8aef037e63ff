import { screen } from '@testing-library/react-native';
import DeskScreen from '../../../src/screens/dashboards/desk/DeskScreen';
import { buildDeskSummary } from '../../factories/deskSummary';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderDeskScreen, setOffline } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

it('shows the loaded content', async () => {
  mockResponse('GET /desk/summary', buildDeskSummary());

  renderDeskScreen(DeskScreen);

  expect(
    await screen.findByText('Oldest arrived 6 days ago'),
  ).toBeOnTheScreen();
});

it.each([
  ['7 mail items waiting', { name: 'DeskMailNotices' }],
  ['3 not read yet', { name: 'DeskPhoneMessages' }],
  ['2 still to arrive', { name: 'DeskGuests' }],
  ['9 bookings', { name: 'DeskBookings' }],
  [
    '$1,218.00 to collect',
    { name: 'DeskInvoices', params: { status: 'overdue' } },
  ],
])('opens the screen behind %s', async (buttonName, expectedNavigation) => {
  mockResponse('GET /desk/summary', buildDeskSummary());
  const { navigations } = renderDeskScreen(DeskScreen);

  await pressButton(buttonName);

  expect(navigations).toEqual([expectedNavigation]);
});

it.each([
  [
    'openReplyCount',
    '2 replies to pass on',
    'DeskPhoneMessages',
    { status: 'replied' },
  ],
  [
    'flaggedMailCount',
    '2 certified items unread',
    'DeskMailNotices',
    { status: 'flagged' },
  ],
  [
    'mailRequestCount',
    '2 mail requests',
    'DeskMailNotices',
    { status: 'requested' },
  ],
  ['companyTodoCount', '2 companies to review', 'CompanyTodos', undefined],
  ['openReportCount', '2 reported messages', 'DeskReports', undefined],
  [
    'overpaidInvoiceCount',
    '2 overpaid invoices',
    'DeskInvoices',
    { status: 'overpaid' },
  ],
])(
  'links a positive %s to its list',
  async (countField, buttonName, name, params) => {
    mockResponse('GET /desk/summary', buildDeskSummary({ [countField]: 2 }));
    const { navigations } = renderDeskScreen(DeskScreen);

    await pressButton(buttonName);

    expect(navigations).toEqual([{ name, params }]);
  },
);

it('hides Needs attention when every count is zero', async () => {
  mockResponse('GET /desk/summary', buildDeskSummary());

  renderDeskScreen(DeskScreen);

  await screen.findByText('9 bookings');
  expect(screen.queryByText('Needs attention')).not.toBeOnTheScreen();
});

it('keeps Log call usable when the summary fails', async () => {
  mockError('GET /desk/summary', 500, 'server_error');
  const { navigations } = renderDeskScreen(DeskScreen);
  await screen.findByText("We couldn't load this");

  await pressButton('Log call');

  expect(navigations).toEqual([{ name: 'LogPhoneMessage' }]);
});

it.each(['Log call', 'New invoice'])('disables %s when offline', name => {
  setOffline();

  renderDeskScreen(DeskScreen);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
