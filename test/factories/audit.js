import { buildMemberSummary } from './accounts';

export function buildAuditEvent(overrides) {
  return {
    id: 'event-1',
    occurredAt: '2027-02-10T09:32:00-05:00',
    actor: buildMemberSummary({ id: 'member-3', name: 'Theo Grant' }),
    action: 'invoice_voided',
    kind: 'money',
    recordId: 'record-1',
    isRecordDeleted: false,
    memberId: 'member-2',
    memberName: 'Mei Chen',
    isMemberDeleted: false,
    companyId: 'company-1',
    companyName: 'Osei Law',
    invoiceId: 'invoice-1',
    invoiceNumber: 'INV-00131',
    previousMemberName: null,
    previousCompanyName: null,
    newValues: { total: '545.20', voidReason: 'Wrong period' },
    oldValues: {},
    ...overrides,
  };
}
