export function buildInvoiceLine(overrides) {
  return {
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
