import { buildServiceUsage } from './usage';

export function buildProfile(overrides) {
  return {
    phone: null,
    companyId: 'company-1',
    isBillingContact: true,
    endDate: null,
    version: 1,
    id: 'member-1',
    email: 'ana@example.com',
    name: 'Ana Díaz',
    company: 'Northlight',
    title: null,
    bio: null,
    skills: [],
    photoUrl: null,
    role: 'member',
    permissions: [],
    listed: true,
    notificationsEnabled: true,
    planId: null,
    communityRulesAcceptedAt: '2026-09-02T09:00:00-04:00',
    createdAt: '2026-09-01T09:00:00-04:00',
    ...overrides,
  };
}

export function buildCenter(overrides) {
  return {
    version: 1,
    name: 'Harbor Point',
    legalAddress: null,
    taxId: null,
    contactEmail: null,
    contactPhone: null,
    privacyUrl: null,
    timeZone: 'America/New_York',
    utcOffsetMinutes: -300,
    currency: 'USD',
    taxPercent: 16,
    paymentTermsDays: 14,
    closedWeekdays: [],
    transferInstructions: null,
    acceptsCards: true,
    logoUrl: null,
    ...overrides,
  };
}

export const ZERO_BALANCE = {
  balance: '0.00',
  openInvoiceCount: 0,
  nextDueInvoiceId: null,
  nextDueDate: null,
  nextDueAmount: '0.00',
  overdueAmount: '0.00',
};

export function buildHome(overrides) {
  return {
    ...ZERO_BALANCE,
    member: buildProfile(),
    center: buildCenter(),
    nextBooking: null,
    unreadPhoneMessageCount: 0,
    unreadMailNoticeCount: 0,
    waitingMailCount: 0,
    unreadChatMessageCount: 0,
    unreadTicketCount: 0,
    expectedGuestCount: 0,
    announcements: [],
    pushToken: null,
    month: '2027-02',
    topServices: [buildServiceUsage()],
    ...overrides,
  };
}

export function buildStaffHome({
  permissions = ['billing', 'admin'],
  ...overrides
} = {}) {
  return buildHome({
    member: buildProfile({ role: 'staff', permissions }),
    ...overrides,
  });
}
