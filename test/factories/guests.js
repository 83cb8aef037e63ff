import { buildMemberSummary } from './accounts';

export function buildGuest(overrides) {
  return {
    id: 'guest-1',
    memberId: 'member-1',
    name: 'Marcus Webb',
    expectedAt: '2027-02-10T14:30:00-05:00',
    status: 'expected',
    checkedInAt: null,
    ...overrides,
  };
}

export function buildDeskGuest(overrides) {
  return buildGuest({
    member: buildMemberSummary(),
    isWalkIn: false,
    isUndoable: false,
    overageAmount: '12.00',
    ...overrides,
  });
}
