// Each function mocks the route from which a screen loads a record by id.
import { buildMemberOverview } from '../factories/accounts';
import { buildRoom } from '../factories/bookings';
import { buildCompany } from '../factories/companies';
import { buildPage } from '../factories/page';
import { mockResponse } from './mockApi';

export function mockDeskMember(overrides) {
  mockResponse('GET /desk/members/{memberId}', buildMemberOverview(overrides));
}

export function mockRoom() {
  mockResponse('GET /rooms', buildPage([buildRoom()]));
}

export function mockCompany(overrides) {
  mockResponse('GET /desk/companies/{companyId}', buildCompany(overrides));
}
