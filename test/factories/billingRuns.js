export function buildPreviewItem(overrides) {
  return {
    company: { id: 'company-2', name: 'Fieldnote' },
    reasons: [],
    startDate: null,
    endDate: null,
    overageAmount: '0.00',
    creditAmount: '0.00',
    total: '545.20',
    difference: '0.00',
    ...overrides,
  };
}

export function buildBillingPreview(overrides) {
  const unchangedCompany = { id: 'company-3', name: 'Núñez Design' };
  return {
    month: '2027-02',
    dueDate: '2027-02-24',
    invoiceCount: 2,
    creditNoteCount: 0,
    total: '1090.40',
    difference: '0.00',
    suggestions: [],
    exceptions: [buildPreviewItem({ reasons: ['changed_plan'] })],
    unchanged: [buildPreviewItem({ company: unchangedCompany })],
    unchangedTotal: '545.20',
    runningRunId: null,
    ...overrides,
  };
}

export function buildBillingRun(overrides) {
  return {
    id: 'run-1',
    month: '2027-02',
    memberCount: 300,
    processedMemberCount: 100,
    invoiceCount: 98,
    creditNoteCount: 0,
    total: '53429.60',
    finishedAt: null,
    ...overrides,
  };
}

export function buildSuggestion(overrides) {
  return {
    key: 'suggestion-1',
    company: { id: 'company-4', name: 'Faro' },
    reason: 'repeated_line',
    description: 'Locker',
    quantity: 1,
    unitPrice: '15.00',
    ...overrides,
  };
}
