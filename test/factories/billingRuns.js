import { buildMemberSummary } from './accounts';

export function buildPreviewItem(overrides) {
  return {
    member: buildMemberSummary(),
    reasons: [],
    overageAmount: '0.00',
    creditAmount: '0.00',
    total: '545.20',
    ...overrides,
  };
}

export function buildBillingPreview(overrides) {
  const unchangedMember = buildMemberSummary({
    id: 'member-3',
    name: 'José Núñez',
  });
  return {
    month: '2027-02',
    dueDate: '2027-02-24',
    invoiceCount: 2,
    total: '1090.40',
    exceptions: [buildPreviewItem({ reasons: ['changed_plan'] })],
    unchanged: [buildPreviewItem({ member: unchangedMember })],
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
    total: '53429.60',
    finishedAt: null,
    ...overrides,
  };
}
