import { screen, waitFor } from '@testing-library/react-native';
import EditCompanyScreen from '../../../src/screens/accounts/desk/EditCompanyScreen';
import { buildCompany } from '../../factories/companies';
import { mockResponse } from '../../support/mockApi';
import { mockCompany } from '../../support/mockRecords';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const params = { companyId: 'company-1' };

it('sends the edited details with their version', async () => {
  const requests = mockResponse(
    'PATCH /desk/companies/{companyId}',
    buildCompany(),
  );
  mockCompany({ billingEmail: 'old@example.com' });
  const { isScreenOpen } = await renderLoadedDeskScreen(EditCompanyScreen, {
    params,
  });
  fillFields({ 'Purchase order': 'PO-77', 'Billing e-mail': '' });

  await pressButton('Save changes');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toMatchObject({
    name: 'Fieldnote',
    purchaseOrder: 'PO-77',
    billingEmail: null,
    version: 1,
  });
});

it('refuses an invalid billing e-mail', async () => {
  mockCompany();
  await renderLoadedDeskScreen(EditCompanyScreen, { params });
  fillFields({ 'Billing e-mail': 'accounts' });

  await pressButton('Save changes');

  expect(await screen.findByText(/^Enter an address like/)).toBeOnTheScreen();
});
