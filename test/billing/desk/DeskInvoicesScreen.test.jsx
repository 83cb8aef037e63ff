import { screen, waitFor } from '@testing-library/react-native';
import DeskInvoicesScreen from '../../../src/screens/billing/desk/DeskInvoicesScreen';
import { buildDeskInvoice } from '../../factories/billing';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { mockCompany, mockDeskMember } from '../../support/mockRecords';
import { renderDeskScreen } from '../../support/renderScreen';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../support/userActions';

const route = 'GET /desk/invoices';
const page = buildPage([buildDeskInvoice()]);
const totalsRoute = 'GET /desk/invoices/totals';
const totals = { itemCount: 40, total: '9000.00', balance: '700.00' };

beforeEach(() => {
  mockDeskMember();
  mockResponse(totalsRoute, totals);
});

it('shows the loaded content', async () => {
  mockResponse(route, page);

  renderDeskScreen(DeskInvoicesScreen);

  expect(await screen.findByText('Fieldnote')).toBeOnTheScreen();
});

it('starts with the status and member of its route', async () => {
  const requests = mockResponse(route, buildPage([]));

  renderDeskScreen(DeskInvoicesScreen, {
    params: { status: 'overdue', memberId: 'member-2' },
  });

  expect(await screen.findByText('No overdue invoices')).toBeOnTheScreen();
  expect(requests[0].query).toMatchObject({
    status: 'overdue',
    memberId: 'member-2',
  });
});

it('filters by the chosen status', async () => {
  const requests = mockResponse(route, page);
  renderDeskScreen(DeskInvoicesScreen);

  await pressControl('radio', 'Void');

  await waitFor(() => expect(requests.at(-1).query.status).toBe('void'));
});

it('says when a search finds nothing', async () => {
  const requests = mockResponse(route, buildPage([]));
  renderDeskScreen(DeskInvoicesScreen);
  await screen.findByText('No invoices');

  fillFields({ 'Number, name or company': '142' });

  expect(await screen.findByText('No invoices found')).toBeOnTheScreen();
  await waitFor(() => expect(requests.at(-1).query.query).toBe('142'));
});

it('opens an invoice', async () => {
  mockResponse(route, page);
  const { navigations } = renderDeskScreen(DeskInvoicesScreen);

  await pressButton('Fieldnote');

  expect(navigations).toEqual([
    { name: 'DeskInvoice', params: { invoiceId: 'invoice-1' } },
  ]);
});

it('includes overdue invoices under Unpaid', async () => {
  const requests = mockResponse('GET /desk/invoices', buildPage([]));
  renderDeskScreen(DeskInvoicesScreen);

  await pressControl('radio', 'Unpaid');

  expect(await screen.findByText('No unpaid invoices')).toBeOnTheScreen();
  await waitFor(() => expect(requests.at(-1).query.status).toBe('open'));
});

it('lists the invoices of the company in its route', async () => {
  mockCompany();
  const requests = mockResponse(route, page);

  renderDeskScreen(DeskInvoicesScreen, { params: { companyId: 'company-1' } });

  await screen.findByText('February 2027');
  expect(requests[0].query.companyId).toBe('company-1');
});

it('shows the count and total of the filtered list', async () => {
  mockResponse(route, page);
  const requests = mockResponse(totalsRoute, totals);

  renderDeskScreen(DeskInvoicesScreen, { params: { status: 'open' } });

  expect(await screen.findByText('40 invoices')).toBeOnTheScreen();
  expect(screen.getByText('$9,000.00')).toBeOnTheScreen();
  expect(screen.getByText('$700.00 still owed')).toBeOnTheScreen();
  expect(requests[0].query.status).toBe('open');
});
