import { screen, waitFor } from '@testing-library/react-native';
import RecordUsageScreen from '../../../src/screens/usage/desk/RecordUsageScreen';
import { buildMemberSummary } from '../../factories/accounts';
import { buildUsage, buildUsageEntry } from '../../factories/usage';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderLoadedDeskScreen, setOffline } from '../../support/renderScreen';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../support/userActions';

const member = buildMemberSummary();
let view;

beforeEach(async () => {
  mockDeskMember();
  mockResponse('GET /desk/members/{memberId}/usage', buildUsage());
  view = await renderLoadedDeskScreen(RecordUsageScreen, {
    params: { memberId: member.id },
  });
});

it('records usage for the given member, dated today', async () => {
  const requests = mockResponse('POST /desk/usage-entries', buildUsageEntry());
  await pressControl('radio', 'Guest passes');
  fillFields({ Quantity: '2', Note: 'Auditors' });

  await pressButton('Record usage');

  await waitFor(() => expect(view.isScreenOpen()).toBe(false));
  expect(requests[0].body).toEqual({
    memberId: member.id,
    serviceCode: 'guest_passes',
    quantity: 2,
    occurredOn: '2027-02-10',
    description: 'Auditors',
  });
});

it.each([
  ['', 'Enter a number'],
  ['0', 'Must be above 0'],
  ['1,5', 'Enter a whole number'],
])(
  'shows a field error for the quantity "%s"',
  async (quantity, expectedText) => {
    fillFields({ Quantity: quantity });

    await pressButton('Record usage');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('keeps the input after a failed save', async () => {
  mockError('POST /desk/usage-entries', 500, 'server_error');
  fillFields({ Quantity: '40' });

  await pressButton('Record usage');

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('40');
});

it('disables saving offline', async () => {
  setOffline();

  expect(
    await screen.findByRole('button', { name: 'Record usage' }),
  ).toBeDisabled();
});
