export function buildInvoiceLine(overrides) {
  return {
    id: null,
    kind: 'typed',
    detail: null,
    description: 'Day office',
    quantity: 2,
    unitPrice: '65.00',
    amount: '130.00',
    month: null,
    serviceCode: null,
    ...overrides,
  };
}

export function buildInvoiceTotals() {
  return {
    lines: [buildInvoiceLine()],
    currency: 'USD',
    taxPercent: 16,
    subtotal: '130.00',
    tax: '20.80',
    total: '150.80',
    dueDate: '2027-02-15',
  };
}

export function buildOverageLine() {
  return buildInvoiceLine({
    kind: 'overage',
    description: 'Extra room hours, January 2027',
    month: '2027-01',
    serviceCode: 'room_hours',
  });
}

export function buildFeeLine() {
  return buildInvoiceLine({
    kind: 'fee',
    description: 'Private Office plan',
    detail: 'Ana Díaz · February 2027',
    month: '2027-02',
  });
}

export function buildNextInvoice(overrides) {
  return { ...buildInvoiceTotals(), month: '2027-03', ...overrides };
}

export function buildInvoicePreview(overrides) {
  return {
    missingFeeAmount: '0.00',
    ...buildInvoiceTotals(),
    missingPlanFee: null,
    isCreditNote: false,
    ...overrides,
  };
}
