import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import DebtorsScreen from '../../../src/screens/dashboards/desk/DebtorsScreen';
import {
  buildDebtor,
  buildEmptyTotalsPage,
  buildSingleItemPage,
} from '../../factories/deskMoney';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const route = 'GET /desk/money/debtors';
const remindRoute = 'POST /desk/companies/{companyId}/remind';

function renderDebtor(overrides) {
  mockResponse(route, buildSingleItemPage(buildDebtor(overrides)));
  return renderDeskScreen(DebtorsScreen);
}

it('shows the count, the phone number and the last reminder', async () => {
  renderDebtor();

  expect(await screen.findByText('1 company')).toBeOnTheScreen();
  expect(screen.getByText('+1 207 555 0101')).toBeOnTheScreen();
  expect(screen.getByText('Reminded 11 days ago')).toBeOnTheScreen();
});

it('names the late part of a partly late debt', async () => {
  renderDebtor();

  expect(await screen.findByText('$200.00 · 25 days late')).toBeOnTheScreen();
});

it('starts with the age of its route', async () => {
  const requests = mockResponse(route, buildEmptyTotalsPage());

  renderDeskScreen(DebtorsScreen, { params: { age: 'over_60_days' } });

  expect(
    await screen.findByText('No invoices over 60 days late'),
  ).toBeOnTheScreen();
  expect(requests[0].query.age).toBe('over_60_days');
});

it("dials the contact's number", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  renderDebtor();

  await pressButton(/^Call Ana Díaz/);

  expect(openUrl).toHaveBeenCalledWith('tel:+12075550101');
});

it('reminds a company', async () => {
  const requests = mockResponse(remindRoute, {
    invoiceCount: 2,
  });
  renderDebtor();

  await pressButton('Remind Faro Studio');

  expect(
    await screen.findByText('Reminded Faro Studio of 2 invoices'),
  ).toBeOnTheScreen();
  expect(requests[0].params.companyId).toBe('company-1');
});

it('says when nobody can be reached', async () => {
  mockError(remindRoute, 409, 'no_billing_recipient');
  renderDebtor();

  await pressButton('Remind Faro Studio');

  expect(await screen.findByText(/^Nothing was sent/)).toBeOnTheScreen();
});

it("disables Remind after today's reminder", async () => {
  renderDebtor({ remindedOn: '2027-02-10', isRemindable: false });

  expect(
    await screen.findByRole('button', { name: 'Remind Faro Studio' }),
  ).toBeDisabled();
});
