import { screen } from '@testing-library/react-native';
import ActivityScreen from '../../../src/screens/audit/desk/ActivityScreen';
import { buildAuditEvent } from '../../factories/audit';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import {
  renderLoadedDeskScreen,
  waitUntilLoaded,
} from '../../support/renderScreen';
import { pressButton, pressControl } from '../../support/userActions';

const ROUTE = 'GET /desk/audit-events';

async function renderActivity(overrides) {
  const requests = mockResponse(ROUTE, buildPage([buildAuditEvent(overrides)]));
  return { requests, ...(await renderLoadedDeskScreen(ActivityScreen)) };
}

it('shows an event as a sentence under its day', async () => {
  await renderActivity({ occurredAt: '2027-02-09T16:20:00-05:00' });

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(
    screen.getByText('Theo Grant voided INV\u201100131, $545.20'),
  ).toBeOnTheScreen();
  expect(screen.getByText('16:20 · Wrong period')).toBeOnTheScreen();
});

it("opens an event's record", async () => {
  const { navigations } = await renderActivity();

  await pressButton(/voided/);

  expect(navigations).toEqual([
    { name: 'DeskInvoice', params: { invoiceId: 'invoice-1' } },
  ]);
});

it.each([
  {
    action: 'room_created',
    newValues: { name: 'Attic' },
    isRecordDeleted: true,
  },
  { action: 'call_logged', isMemberDeleted: true },
])('does not open the deleted record of $action', async overrides => {
  await renderActivity(overrides);

  expect(screen.getByText('Theo Grant')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Theo Grant/ }),
  ).not.toBeOnTheScreen();
});

it('filters by kind and by staff member', async () => {
  mockResponse(
    'GET /desk/audit-events/actors',
    buildPage([buildAuditEvent().actor]),
  );
  const { requests } = await renderActivity();
  await pressControl('radio', 'Money');
  await pressButton('Activity of: All staff');

  await pressControl('radio', 'Theo Grant');

  await waitUntilLoaded();
  expect(requests.at(-1).query).toEqual({ kind: 'money', actorId: 'member-3' });
});

it('offers everything when a filter matches nothing', async () => {
  await renderActivity();
  mockResponse(ROUTE, buildPage([]));
  await pressControl('radio', 'Settings');

  await pressButton('Show everything');

  expect(screen.getByRole('radio', { name: 'Everything' })).toBeChecked();
});
