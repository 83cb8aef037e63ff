// Each function returns the `link` of an event's row, or null if the record is deleted.

/** `link` opens the event's own record. */
export function buildRecordLink({ isRecordDeleted, isMemberDeleted }, link) {
  return isRecordDeleted || isMemberDeleted ? null : link;
}

export function buildMemberLink({ memberId, isMemberDeleted }) {
  return memberId && !isMemberDeleted
    ? { routeName: 'DeskMember', params: { memberId } }
    : null;
}

export function buildCompanyLink({ companyId }) {
  return { routeName: 'DeskCompany', params: { companyId } };
}

export function buildInvoiceLink({ invoiceId }) {
  return {
    routeName: 'DeskInvoice',
    params: { invoiceId },
    permission: 'billing',
  };
}
