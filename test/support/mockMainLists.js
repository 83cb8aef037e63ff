import { buildStatement } from '../factories/billing';
import { buildAvailability } from '../factories/bookings';
import { buildPage } from '../factories/page';
import { mockResponse } from './mockApi';

/** Answers each request of OfflinePrefetcher. */
export function mockMainLists() {
  mockResponse('GET /invoices', buildStatement([]));
  mockResponse('GET /availability', buildAvailability());
  for (const path of [
    '/bookings',
    '/rooms',
    '/phone-messages',
    '/mail-notices',
    '/members',
  ])
    mockResponse(`GET ${path}`, buildPage([]));
}
