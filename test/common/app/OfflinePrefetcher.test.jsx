import { act, waitFor } from '@testing-library/react-native';
import { listOutdatedKeys } from '../../../src/api/changeEvents';
import { invalidateKeys } from '../../../src/api/client/requestHooks';
import OfflinePrefetcher from '../../../src/listeners/OfflinePrefetcher';
import { buildStatement } from '../../factories/billing';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { mockMainLists } from '../../support/mockMainLists';
import { renderScreen } from '../../support/renderScreen';

let roomRequests;
let invoiceRequests;
let queryClient;

function emitChangeEvent(eventName) {
  return act(async () =>
    invalidateKeys(queryClient, listOutdatedKeys(eventName)),
  );
}

beforeEach(async () => {
  mockMainLists();
  roomRequests = mockResponse('GET /rooms', buildPage([]));
  invoiceRequests = mockResponse('GET /invoices', buildStatement([]));
  ({ queryClient } = renderScreen(OfflinePrefetcher));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
});

it('fetches a list that is not cached', () => {
  expect(roomRequests).toHaveLength(1);
});

it('refetches only the list that a change event outdates', async () => {
  await emitChangeEvent('invoice:changed');

  await waitFor(() => expect(invoiceRequests).toHaveLength(2));
  expect(roomRequests).toHaveLength(1);
});
