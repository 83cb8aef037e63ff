import { screen } from '@testing-library/react-native';
import DeskUsageEntriesScreen from '../../src/screens/usage/desk/DeskUsageEntriesScreen';
import UsageEntriesScreen from '../../src/screens/usage/UsageEntriesScreen';
import { buildHome, buildProfile } from '../factories/home';
import { buildPage } from '../factories/page';
import { buildUsage, buildUsageEntry } from '../factories/usage';
import { mockError, mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { chooseMenuAction, pressButton } from '../support/userActions';

const STAFF_ROUTE = 'GET /desk/companies/{companyId}/usage/entries';
const DELETE_ROUTE = 'DELETE /desk/usage-entries/{usageEntryId}';
const params = { serviceCode: 'copies', month: '2027-02' };

function renderStaffView(entry = buildUsageEntry()) {
  mockResponse('GET /desk/companies/{companyId}/usage', buildUsage());
  mockResponse(STAFF_ROUTE, buildPage([entry]));
  renderScreen(DeskUsageEntriesScreen, {
    params: { ...params, companyId: 'company-1' },
  });
}

beforeEach(() => {
  mockResponse('GET /usage', buildUsage());
});

it('shows the loaded content', async () => {
  mockResponse('GET /usage/entries', buildPage([buildUsageEntry()]));

  renderScreen(UsageEntriesScreen, { params });

  expect(
    await screen.findByText('Wed, Feb 3 · Recorded by Rosa Marín'),
  ).toBeOnTheScreen();
});

it('names the service and month when there are no entries', async () => {
  mockResponse('GET /usage/entries', buildPage([]));

  renderScreen(UsageEntriesScreen, { params });

  expect(await screen.findByText('No copies in February')).toBeOnTheScreen();
});

it('offers a member no Delete', async () => {
  mockResponse('GET /usage/entries', buildPage([buildUsageEntry()]));

  renderScreen(UsageEntriesScreen, { params });

  await screen.findByText('Board packs');
  expect(
    screen.queryByRole('button', { name: /^More actions/ }),
  ).not.toBeOnTheScreen();
});

it('offers staff no Delete for an automatic entry', async () => {
  renderStaffView(buildUsageEntry({ isDeletable: false }));

  await screen.findByText('Board packs');
  expect(
    screen.queryByRole('button', { name: /^More actions/ }),
  ).not.toBeOnTheScreen();
});

it('removes an entry that staff delete', async () => {
  const requests = mockResponse(DELETE_ROUTE);
  renderStaffView();
  await chooseMenuAction('Delete this entry', 'Board packs');
  mockResponse(STAFF_ROUTE, buildPage([]));

  await pressButton('Delete entry');

  expect(await screen.findByText('No copies in February')).toBeOnTheScreen();
  expect(requests[0].params).toEqual({ usageEntryId: 'entry-1' });
});

it('shows a failed deletion in the dialog', async () => {
  mockError(DELETE_ROUTE, 500, 'server_error');
  renderStaffView();
  await chooseMenuAction('Delete this entry', 'Board packs');

  await pressButton('Delete entry');

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

it.each([
  [null, 'Luis Vega'],
  ['Board packs', 'Luis Vega · Wed, Feb 3 · Recorded by Rosa Marín'],
])(
  'names another member on an entry with the description %s',
  async (description, expectedText) => {
    renderStaffView(
      buildUsageEntry({
        memberId: 'member-3',
        memberName: 'Luis Vega',
        description,
      }),
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it.each([
  'You used no copies in February',
  /^These totals count everyone at Northlight/,
])('tells a member who is no billing contact: %s', async expectedText => {
  mockResponse('GET /usage/entries', buildPage([]));
  const member = buildProfile({ isBillingContact: false });

  renderScreen(UsageEntriesScreen, { params, home: buildHome({ member }) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
