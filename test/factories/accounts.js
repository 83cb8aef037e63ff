import { buildProfile } from './home';
import { buildPage } from './page';
import { buildServiceUsage } from './usage';

export function buildMemberSummary(overrides) {
  return {
    id: 'member-2',
    name: 'Maya Okafor',
    company: 'Fieldnote',
    photoUrl: null,
    ...overrides,
  };
}

export function buildDeskMember(overrides) {
  return buildMemberSummary({
    role: 'member',
    permissions: [],
    active: true,
    companyId: 'company-1',
    officeNumber: null,
    lastDay: null,
    ...overrides,
  });
}

export function buildMemberOverview(overrides) {
  return {
    ...buildProfile(buildDeskMember({ email: 'maya@example.com' })),
    lastSignedInAt: null,
    isSignInLocked: false,
    planName: 'Private Office',
    balance: '150.80',
    openInvoiceCount: 2,
    overdueInvoiceCount: 1,
    topServices: [buildServiceUsage()],
    futureBookingCount: 2,
    nextBookingStart: '2027-02-20T10:00:00-05:00',
    unreadCallCount: 0,
    waitingMailCount: 3,
    standingMailAction: 'hold',
    ...overrides,
  };
}

export function buildImportPreview(overrides) {
  return {
    newMemberCount: 1,
    existingMemberCount: 0,
    companyCount: 1,
    openingBalanceCount: 1,
    openingBalanceTotal: '120.50',
    rows: [buildImportRow()],
    ignoredColumns: [],
    errorCount: 0,
    errors: [],
    ...overrides,
  };
}

export function buildImportRow(overrides) {
  return {
    rowNumber: 2,
    email: 'jose@example.com',
    name: 'José Núñez',
    company: 'Faro',
    planName: 'Private Office',
    openingBalance: '120.50',
    isExisting: false,
    companyIndex: 0,
    phone: null,
    startDate: '2027-02-01',
    ...overrides,
  };
}

export function buildMemberPage(members) {
  return { ...buildPage(members), itemCount: members.length };
}
