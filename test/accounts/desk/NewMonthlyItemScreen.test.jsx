import { screen } from '@testing-library/react-native';
import NewMonthlyItemScreen from '../../../src/screens/accounts/desk/NewMonthlyItemScreen';
import {
  buildChangePreview,
  buildCompanyEffect,
  buildSubscription,
} from '../../factories/companies';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockCompany } from '../../support/mockRecords';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const ROUTE = 'POST /desk/companies/{companyId}/subscriptions';
const PREVIEW_ROUTE = `${ROUTE}/preview`;
const SUBMIT_TITLE = 'Add monthly item';

async function fillForm(overrides) {
  mockCompany();
  await renderLoadedDeskScreen(NewMonthlyItemScreen, {
    params: { companyId: 'company-1' },
  });
  fillFields({ Description: 'Locker', 'Unit price': '28', ...overrides });
}

it('adds an item from today after showing its effect', async () => {
  mockResponse(PREVIEW_ROUTE, buildChangePreview());
  const requests = mockResponse(ROUTE, buildSubscription());
  await fillForm();
  await screen.findByText('Feb 10–28, 2027 (19 of 28 days)');

  await pressButton(SUBMIT_TITLE);

  await screen.findByText('Locker added');
  expect(requests[0].body).toEqual({
    description: 'Locker',
    quantity: '1',
    unitPrice: '28',
    startDate: '2027-02-10',
    endDate: null,
  });
});

it.each([
  ['$545.20 → $567.24', [buildCompanyEffect()]],
  ['$545.20 → $58.00 credit', [buildCompanyEffect({ totalAfter: '-58.00' })]],
  ['Stays $545.20', [buildCompanyEffect({ totalAfter: '545.20' })]],
  ['No change', []],
])('summarizes an effect as %s', async (expectedText, effects) => {
  mockResponse(PREVIEW_ROUTE, buildChangePreview(effects));

  await fillForm();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('hides the old effect and waits for the new one after an edit', async () => {
  mockResponse(PREVIEW_ROUTE, buildChangePreview());
  await fillForm();
  await screen.findByText('Effect on Fieldnote');

  fillFields({ 'Unit price': '280' });

  expect(screen.queryByText('Effect on Fieldnote')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUBMIT_TITLE })).toBeDisabled();
});

it('cannot be sent if the preview fails', async () => {
  mockError(PREVIEW_ROUTE, 500, 'server_error');

  await fillForm();

  await screen.findByText("We couldn't work out the price");
  expect(screen.getByRole('button', { name: SUBMIT_TITLE })).toBeDisabled();
});

it('shows the errors of an incomplete form without a preview', async () => {
  const requests = mockResponse(PREVIEW_ROUTE, buildChangePreview());
  await fillForm({ 'Unit price': '' });

  await pressButton(SUBMIT_TITLE);

  expect(await screen.findByText('Enter a number')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});
