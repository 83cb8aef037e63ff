export function buildMemberSummary(overrides) {
  return {
    id: 'member-2',
    name: 'Maya Okafor',
    company: 'Fieldnote',
    photoUrl: null,
    ...overrides,
  };
}

export function buildDeskMember(overrides) {
  return buildMemberSummary(overrides);
}
