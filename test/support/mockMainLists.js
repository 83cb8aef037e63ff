import { buildStatement } from '../factories/billing';
import { buildAvailability } from '../factories/bookings';
import { buildDirectoryPage } from '../factories/community';
import { buildPage } from '../factories/page';
import { mockResponse } from './mockApi';

/** Answers each request of OfflinePrefetcher. */
export function mockMainLists() {
  mockResponse('GET /invoices', buildStatement([]));
  mockResponse('GET /availability', buildAvailability());
  mockResponse('GET /members', buildDirectoryPage([]));
  for (const path of [
    '/bookings',
    '/rooms',
    '/phone-messages',
    '/mail-notices',
  ])
    mockResponse(`GET ${path}`, buildPage([]));
}
