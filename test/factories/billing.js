import { buildMemberSummary } from './accounts';
import { ZERO_BALANCE } from './home';
import { buildInvoiceTotals } from './invoicing';
import { buildPage } from './page';

export function buildInvoice(overrides) {
  return {
    companyId: 'company-1',
    billToCompany: 'Northlight',
    purchaseOrder: null,
    ...buildInvoiceTotals(),
    id: 'invoice-1',
    number: 'INV-00142',
    memberId: 'member-1',
    periodStart: '2027-02-01',
    periodEnd: '2027-02-28',
    issuedAt: '2027-02-01',
    paidAmount: '0.00',
    lastPaidAt: null,
    balance: '150.80',
    status: 'unpaid',
    voidedAt: null,
    voidReason: null,
    payments: [],
    creditNotes: [],
    hasPendingPayment: false,
    actionPaymentId: null,
    pdfUrl: '/invoices/invoice-1/pdf',
    ...overrides,
  };
}

export function buildDeskInvoice(overrides) {
  return buildInvoice({
    member: buildMemberSummary(),
    remindedOn: null,
    resentOn: null,
    isVoidable: true,
    reversiblePaymentIds: [],
    stalledPaymentId: null,
    hasContradictedPayment: false,
    ...overrides,
  });
}

export function buildStatement(invoices, overrides) {
  return {
    billingContacts: [],
    credit: '0.00',
    deposit: '0.00',
    creditNotes: [],
    ...buildPage(invoices),
    ...ZERO_BALANCE,
    ...overrides,
  };
}

export function buildCreditNote(overrides) {
  return {
    ...buildInvoiceTotals(),
    id: 'credit-note-1',
    number: 'CN-00007',
    companyId: 'company-1',
    billToCompany: 'Northlight',
    issuedAt: '2027-02-03',
    invoiceId: null,
    invoiceNumber: null,
    reason: null,
    pdfUrl: '/credit-notes/credit-note-1/pdf',
    ...overrides,
  };
}

export function buildPayment(overrides) {
  return {
    id: 'payment-1',
    invoiceId: 'invoice-1',
    movementId: 'movement-1',
    amount: '150.80',
    excessAmount: '0.00',
    currency: 'USD',
    method: 'card',
    status: 'succeeded',
    providerPaymentId: 'ch_8F21C4',
    actionUrl: null,
    returnUrl: 'https://portico.test/open/invoices/invoice-1',
    failureKind: null,
    failureReason: null,
    createdAt: '2027-02-10T09:41:00-05:00',
    settledAt: '2027-02-10T09:41:02-05:00',
    reversedAt: null,
    ...overrides,
  };
}

export function buildAllocation(overrides) {
  return {
    invoiceId: 'invoice-1',
    invoiceNumber: 'INV-00142',
    periodStart: '2027-02-01',
    periodEnd: '2027-02-28',
    amount: '150.80',
    ...overrides,
  };
}

export function buildMovement(overrides) {
  return {
    id: 'movement-1',
    companyId: 'company-1',
    companyName: 'Fieldnote',
    number: 'RC-1A2B3C4D',
    pdfUrl: '/money-movements/movement-1/pdf',
    kind: 'payment',
    amount: '150.80',
    currency: 'USD',
    method: 'transfer',
    reference: 'TR-88214',
    occurredAt: '2027-02-10T09:41:00-05:00',
    reversedAt: null,
    allocations: [buildAllocation()],
    creditAmount: '0.00',
    ...overrides,
  };
}

export function buildPaymentPreview(overrides) {
  return {
    currency: 'USD',
    remainingBalance: '0.00',
    allocations: [buildAllocation({ remainingBalance: '0.00' })],
    creditAmount: '0.00',
    ...overrides,
  };
}

export function buildCreditEntry(overrides) {
  return {
    id: 'entry-1',
    amount: '46.40',
    createdAt: '2027-02-03T09:00:00-05:00',
    creditNoteId: null,
    creditNoteNumber: null,
    movementId: null,
    movementKind: null,
    invoiceId: null,
    invoiceNumber: null,
    ...overrides,
  };
}
