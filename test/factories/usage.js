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
    company: { id: 'company-1', name: 'Northlight' },
    memberCount: 1,
    shares: [],
    planName: 'Private Office',
    services: buildPlan().allowances.map(({ serviceCode }) =>
      buildServiceUsage({ serviceCode }),
    ),
    overageAmount: '0.00',
    ...overrides,
  };
}

export function buildUsageShare(overrides) {
  return {
    serviceCode: 'room_hours',
    memberId: 'member-1',
    memberName: 'Ana Díaz',
    used: 4.5,
    ...overrides,
  };
}

export function buildUsageEntry(overrides) {
  return {
    memberId: 'member-1',
    memberName: 'Ana Díaz',
    id: 'entry-1',
    serviceCode: 'copies',
    quantity: 150,
    occurredAt: '2027-02-03T11:20:00-05:00',
    description: 'Board packs',
    sourceId: null,
    recordedByName: 'Rosa Marín',
    isDeletable: true,
    ...overrides,
  };
}

export function buildPlan() {
  return {
    archived: false,
    memberCount: 3,
    version: 1,
    id: 'plan-1',
    name: 'Private Office',
    monthlyFee: '470.00',
    allowances: [
      { serviceCode: 'room_hours', included: 10, unitPrice: '20.00' },
      { serviceCode: 'copies', included: 200, unitPrice: '0.15' },
      { serviceCode: 'mail_items', included: 20, unitPrice: '1.50' },
      { serviceCode: 'guest_passes', included: 4, unitPrice: '12.00' },
    ],
  };
}
