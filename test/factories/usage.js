export function buildServiceUsage(overrides) {
  return {
    serviceCode: 'room_hours',
    included: 10,
    used: 2,
    remaining: 8,
    unitPrice: '20.00',
    overageQuantity: 0,
    overageAmount: '0.00',
    unbilledAmount: '0.00',
    ...overrides,
  };
}

export function buildUsage(overrides) {
  return {
    month: '2027-02',
    periodStart: '2027-02-01',
    periodEnd: '2027-02-28',
    planName: 'Private Office',
    services: [buildServiceUsage()],
    overageAmount: '0.00',
    ...overrides,
  };
}
