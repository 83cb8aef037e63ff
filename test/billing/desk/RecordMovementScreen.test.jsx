import { screen, waitFor } from '@testing-library/react-native';
import RecordMovementScreen from '../../../src/screens/billing/desk/RecordMovementScreen';
import { buildMovement } from '../../factories/billing';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockCompany } from '../../support/mockRecords';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const ROUTE_PREFIX = 'POST /desk/companies/{companyId}';

function renderForm(kind) {
  mockCompany({ credit: '764.13', deposit: '940.00' });
  return renderLoadedDeskScreen(RecordMovementScreen, {
    params: { companyId: 'company-1', kind },
  });
}

it('holds a deposit', async () => {
  const requests = mockResponse(
    `${ROUTE_PREFIX}/deposits`,
    buildMovement({ amount: '500.00' }),
  );
  await renderForm('deposit');
  fillFields({ 'Deposit received': '500' });

  await pressButton('Hold $500.00');

  expect(
    await screen.findByText('$500.00 held as a deposit'),
  ).toBeOnTheScreen();
  expect(requests[0].body).toEqual({
    amount: '500',
    method: 'transfer',
    receivedOn: '2027-02-10',
    reference: '',
    refuseDuplicate: true,
  });
});

it('checks another amount again after a duplicate', async () => {
  const requests = mockError(
    `${ROUTE_PREFIX}/deposits`,
    409,
    'duplicate_amount',
  );
  await renderForm('deposit');
  fillFields({ 'Deposit received': '500' });
  await pressButton('Hold $500.00');
  await screen.findByText(/^Not saved/);
  fillFields({ 'Deposit received': '600' });

  await pressButton('Hold $600.00');

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1].body.refuseDuplicate).toBe(true);
});

it('releases the whole deposit by default', async () => {
  const requests = mockResponse(
    `${ROUTE_PREFIX}/deposit-releases`,
    buildMovement(),
  );
  await renderForm('deposit_release');

  await pressButton('Release $940.00');

  await screen.findByText(/released as credit/);
  expect(requests[0].body).toEqual({ amount: '940.00', refuseDuplicate: true });
});

it('refunds the whole credit by default', async () => {
  const requests = mockResponse(`${ROUTE_PREFIX}/refunds`, buildMovement());
  await renderForm('refund');

  await pressButton('Record $764.13');

  await screen.findByText(/recorded as refunded/);
  expect(requests[0].body).toEqual({
    amount: '764.13',
    method: 'transfer',
    paidOn: '2027-02-10',
    reference: '',
    refuseDuplicate: true,
  });
});

it('keeps a refund that exceeds the credit, and shows its error', async () => {
  mockError(`${ROUTE_PREFIX}/refunds`, 422, 'amount_exceeds_credit', 'amount');
  await renderForm('refund');
  fillFields({ 'Amount paid back': '$764.14' });

  await pressButton('Record $764.14');

  expect(
    await screen.findByText("That's more than the company's credit"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount paid back')).toHaveDisplayValue(
    '$764.14',
  );
});
