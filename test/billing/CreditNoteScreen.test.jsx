import { screen } from '@testing-library/react-native';
import CreditNoteScreen from '../../src/screens/billing/CreditNoteScreen';
import { buildCreditNote } from '../factories/billing';
import { buildOverageLine } from '../factories/invoicing';
import { createFakeFileSharing } from '../fakes/fakeFileSharing';
import { API_URL, mockError, mockResponse } from '../support/mockApi';
import { renderDeskScreen, renderScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const route = 'GET /credit-notes/{creditNoteId}';
const params = { creditNoteId: 'credit-note-1' };

function renderAsRole(role) {
  const render = role === 'staff' ? renderDeskScreen : renderScreen;
  return render(CreditNoteScreen, { params });
}

beforeEach(() => {
  mockResponse(route, buildCreditNote({ lines: [buildOverageLine()] }));
});

it('names the company and the issue date', async () => {
  renderAsRole('member');

  expect(
    await screen.findByText('Issued to Northlight on Feb 3, 2027'),
  ).toBeOnTheScreen();
});

it('shares its PDF', async () => {
  const fileSharing = createFakeFileSharing();
  renderScreen(CreditNoteScreen, { params, deviceServices: { fileSharing } });

  await pressButton('Download PDF');

  expect(fileSharing.shareRemoteFile).toHaveBeenCalledWith(
    expect.objectContaining({
      uri: `${API_URL}/credit-notes/credit-note-1/pdf`,
      fileName: 'CN-00007.pdf',
    }),
  );
});

it.each([
  ['member', 'UsageEntries'],
  ['staff', 'DeskUsageEntries'],
])('opens the usage behind a line for the role %s', async (role, name) => {
  const { navigations } = renderAsRole(role);

  await pressButton(/See usage/);

  expect(navigations).toMatchObject([{ name, params: { month: '2027-01' } }]);
});

it('opens the company for staff', async () => {
  const { navigations } = renderAsRole('staff');

  await pressButton('Northlight');

  expect(navigations).toEqual([
    { name: 'DeskCompany', params: { companyId: 'company-1' } },
  ]);
});

it('says when the credit note is not available', async () => {
  mockError(route, 404, 'not_found');

  renderAsRole('member');

  expect(await screen.findByText('Nothing here now')).toBeOnTheScreen();
});

it.each([
  ['member', 'InvoiceDetail'],
  ['staff', 'DeskInvoice'],
])('opens the corrected invoice for the role %s', async (role, name) => {
  mockResponse(
    route,
    buildCreditNote({
      invoiceId: 'invoice-1',
      invoiceNumber: 'INV-00142',
      reason: 'Broken screen',
    }),
  );
  const { navigations } = renderAsRole(role);

  await pressButton('Broken screen');

  expect(navigations).toEqual([{ name, params: { invoiceId: 'invoice-1' } }]);
});
