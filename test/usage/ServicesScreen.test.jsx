import { screen, waitFor } from '@testing-library/react-native';
import { updateCachedHome } from '../../src/api/dashboards/home';
import DeskMemberUsageScreen from '../../src/screens/usage/desk/DeskMemberUsageScreen';
import ServicesScreen from '../../src/screens/usage/ServicesScreen';
import { buildProfile } from '../factories/home';
import { buildNextInvoice, buildOverageLine } from '../factories/invoicing';
import {
  buildServiceUsage,
  buildUsage,
  buildUsageShare,
} from '../factories/usage';
import { mockResponse } from '../support/mockApi';
import { mockDeskMember } from '../support/mockRecords';
import {
  renderDeskScreen,
  renderLoadedDeskScreen,
  renderLoadedScreen,
  renderScreen,
} from '../support/renderScreen';
import { pressButton } from '../support/userActions';

function mockOverage(overageAmount, unbilledAmount, month = '2027-02') {
  const services = [buildServiceUsage({ overageAmount, unbilledAmount })];
  mockResponse('GET /usage', buildUsage({ services, month }));
}

beforeEach(() => {
  mockResponse('GET /usage', buildUsage());
  mockResponse('GET /usage/next-invoice', buildNextInvoice());
});

it('shows the loaded content', async () => {
  mockResponse('GET /usage', buildUsage());

  renderScreen(ServicesScreen);

  expect(await screen.findByText('8 h remaining')).toBeOnTheScreen();
});

it.each([
  ['40.00', '40.00', '$40.00 · Charged on next invoice'],
  ['40.00', '10.00', '$10.00 · Charged on next invoice'],
  ['40.00', '0.00', '$40.00 · Already invoiced'],
  ['0.00', '-40.00', '-$40.00 · Credited on a coming invoice'],
])(
  'describes overage of %s with %s unbilled',
  async (overageAmount, unbilledAmount, expectedText) => {
    mockOverage(overageAmount, unbilledAmount);

    renderScreen(ServicesScreen);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it("says when a future month's overage is charged", async () => {
  mockOverage('40.00', '40.00', '2027-03');
  renderScreen(ServicesScreen);

  await pressButton('Next month');

  expect(
    await screen.findByText('$40.00 · Charged after March starts'),
  ).toBeOnTheScreen();
});

it('loads the previous month', async () => {
  renderScreen(ServicesScreen);
  await screen.findByText('Private Office plan');
  const requests = mockResponse('GET /usage', buildUsage({ planName: 'Flex' }));

  await pressButton('Previous month');

  expect(await screen.findByText('Flex plan')).toBeOnTheScreen();
  expect(requests[0].query).toEqual({ month: '2027-01' });
});

it("opens a service's entries", async () => {
  const { navigations } = renderScreen(ServicesScreen);

  await pressButton(/^Room hours/);

  expect(navigations).toEqual([
    {
      name: 'UsageEntries',
      params: { serviceCode: 'room_hours', month: '2027-02' },
    },
  ]);
});

it('shows the next invoice so far', async () => {
  renderScreen(ServicesScreen);

  expect(await screen.findByText('$150.80')).toBeOnTheScreen();
});

it("opens the staff view from an overage line of a member's next invoice", async () => {
  mockDeskMember();
  mockResponse('GET /desk/members/{memberId}/usage', buildUsage());
  mockResponse(
    'GET /desk/members/{memberId}/usage/next-invoice',
    buildNextInvoice({ lines: [buildOverageLine()] }),
  );
  const { navigations } = renderDeskScreen(DeskMemberUsageScreen, {
    params: { memberId: 'member-2' },
  });
  await pressButton(/^Next invoice so far/);

  await pressButton(/See usage/);

  expect(navigations).toEqual([
    {
      name: 'DeskUsageEntries',
      params: {
        serviceCode: 'room_hours',
        month: '2027-01',
        companyId: 'company-1',
      },
    },
  ]);
});

it.each([
  [1, true],
  [0, false],
])(
  'has %i Record usage buttons if active is %s',
  async (expectedCount, active) => {
    mockDeskMember({ active });
    mockResponse('GET /desk/members/{memberId}/usage', buildUsage());
    mockResponse(
      'GET /desk/members/{memberId}/usage/next-invoice',
      buildNextInvoice(),
    );

    await renderLoadedDeskScreen(DeskMemberUsageScreen, {
      params: { memberId: 'member-2' },
    });

    expect(screen.queryAllByText('Record usage')).toHaveLength(expectedCount);
  },
);

it.each([
  ['Then $20.00 an hour', {}],
  ['Now $20.00 an hour', { remaining: 0 }],
  ['$0.15 each', { serviceCode: 'copies', included: 0, unitPrice: '0.15' }],
  ['No charge for extras', { unitPrice: '0.00' }],
])('prices an extra as "%s"', async (expectedText, overrides) => {
  mockResponse(
    'GET /usage',
    buildUsage({ services: [buildServiceUsage(overrides)] }),
  );

  renderScreen(ServicesScreen);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each(['Shared by 3 people at Northlight', 'You', 'Luis Vega'])(
  'shows "%s" for a pooled allowance',
  async expectedText => {
    const shares = [
      buildUsageShare(),
      buildUsageShare({ memberId: 'member-3', memberName: 'Luis Vega' }),
    ];
    mockResponse('GET /usage', buildUsage({ memberCount: 3, shares }));

    renderScreen(ServicesScreen);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('lists no shares for a company of one', async () => {
  mockResponse('GET /usage', buildUsage({ shares: [buildUsageShare()] }));

  await renderLoadedScreen(ServicesScreen);

  expect(screen.queryByText('You')).not.toBeOnTheScreen();
});

it('lists no shares if the viewer used all of a pooled total', async () => {
  const services = [buildServiceUsage({ used: 2 })];
  const shares = [buildUsageShare({ used: 2 })];
  mockResponse('GET /usage', buildUsage({ memberCount: 3, services, shares }));

  await renderLoadedScreen(ServicesScreen);

  expect(screen.queryByText('You')).not.toBeOnTheScreen();
});

it('hides the next invoice once the member is no billing contact', async () => {
  const { queryClient } = renderScreen(ServicesScreen);
  await screen.findByText('Next invoice so far');

  updateCachedHome(queryClient, {
    member: buildProfile({ isBillingContact: false }),
  });

  await waitFor(() =>
    expect(screen.queryByText('Next invoice so far')).not.toBeOnTheScreen(),
  );
});
