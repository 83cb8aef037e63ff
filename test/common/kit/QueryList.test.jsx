import { fireEvent, screen } from '@testing-library/react-native';
import { usePagedQuery } from '../../../src/api/client/requestHooks';
import QueryList from '../../../src/components/layout/QueryList';
import ListRow from '../../../src/components/ui/ListRow';
import { buildInvoice, buildStatement } from '../../factories/billing';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

function InvoiceList() {
  const query = usePagedQuery({
    queryKey: ['invoices'],
    request: { url: '/invoices' },
  });
  return (
    <QueryList
      query={query}
      renderItem={invoice => <ListRow title={invoice.id} />}
    />
  );
}

function mockPage(id, nextCursor = null) {
  return mockResponse('GET /invoices', {
    ...buildStatement([buildInvoice({ id })]),
    nextCursor,
  });
}

function scrollToEnd() {
  fireEvent(screen.getByText('first'), 'endReached');
}

beforeEach(async () => {
  mockPage('first', 'cursor-2');
  renderScreen(InvoiceList);
  await screen.findByText('first');
});

it('appends the next page at the end of the list', async () => {
  const requests = mockPage('second');

  scrollToEnd();

  expect(await screen.findByText('second')).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
  expect(requests.map(request => request.query)).toEqual([
    { cursor: 'cursor-2' },
  ]);
});

it('loads a failed next page on Retry', async () => {
  mockError('GET /invoices', 500, 'server_error');
  scrollToEnd();
  await screen.findByText("We couldn't load more");
  mockPage('second');

  await pressButton('Retry');

  expect(await screen.findByText('second')).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});
