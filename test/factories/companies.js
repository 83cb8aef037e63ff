import { buildDeskMember } from './accounts';
import { buildInvoiceLine, buildNextInvoice } from './invoicing';
import { buildPage } from './page';
import { buildUsage } from './usage';

export function buildCompanyRow(overrides) {
  return {
    id: 'company-1',
    name: 'Fieldnote',
    officeNumber: '204',
    startDate: '2025-03-01',
    endDate: null,
    memberCount: 1,
    contactName: 'Maya Okafor',
    contactPlanName: 'Private Office',
    balance: '0.00',
    overdueAmount: '0.00',
    nextDueDate: null,
    ...overrides,
  };
}

export function buildCompanyPage(companies) {
  return {
    ...buildPage(companies),
    companyCount: companies.length,
    overdueCount: 0,
    leavingCount: 0,
  };
}

export function buildCompanyMember(overrides) {
  return buildDeskMember({
    email: 'maya@example.com',
    phone: null,
    isBillingContact: true,
    endDate: null,
    ...overrides,
  });
}

export function buildPendingItem(overrides) {
  return {
    id: 'item-1',
    version: 1,
    companyId: 'company-1',
    description: 'Postage',
    quantity: 1,
    unitPrice: '4.20',
    amount: '4.20',
    createdAt: '2027-02-08T09:00:00-05:00',
    creatorName: 'Rosa Marín',
    ...overrides,
  };
}

export function buildSubscription(overrides) {
  return buildPendingItem({
    id: 'subscription-1',
    description: 'Parking',
    quantity: 2,
    unitPrice: '30.00',
    amount: '60.00',
    memberId: null,
    memberName: null,
    planId: null,
    startDate: '2027-02-03',
    endDate: null,
    effectiveEndDate: null,
    ...overrides,
  });
}

export function buildCompany(overrides) {
  return buildCompanyRow({
    version: 1,
    billingAddress: null,
    taxId: null,
    purchaseOrder: null,
    billingEmail: null,
    greeting: null,
    note: null,
    createdAt: '2025-03-01T09:00:00-05:00',
    credit: '0.00',
    deposit: '0.00',
    members: [buildCompanyMember()],
    subscriptions: [buildSubscription()],
    pendingItems: [buildPendingItem()],
    creditNotes: [],
    nextInvoice: buildNextInvoice(),
    usage: buildUsage(),
    ...overrides,
  });
}

export function buildCompanyEffect(overrides) {
  return {
    company: { id: 'company-1', name: 'Fieldnote' },
    lines: [
      buildInvoiceLine({
        kind: 'fee',
        description: 'Locker',
        detail: 'Feb 10–28, 2027 (19 of 28 days)',
        amount: '19.00',
      }),
    ],
    totalBefore: '545.20',
    totalAfter: '567.24',
    ...overrides,
  };
}

export function buildChangePreview(effects = [buildCompanyEffect()]) {
  return { currency: 'USD', effects };
}
