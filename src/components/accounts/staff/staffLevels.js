export const MEMBER_LEVEL = {
  value: 'member',
  label: 'Not staff',
  noun: 'not staff',
  subtitle: 'Uses the app as a member, without the Desk.',
};

/** The sets of permissions that staff can have, each including the one before it. */
export const STAFF_LEVELS = [
  {
    value: 'reception',
    label: 'Reception',
    noun: 'a receptionist',
    tone: 'info',
    summary: 'The front desk, without invoices',
    subtitle:
      "Calls, mail, guests, rooms, usage and inviting members. Can't see what clients owe.",
    permissions: [],
  },
  {
    value: 'billing',
    label: 'Billing',
    noun: 'billing staff',
    tone: 'success',
    summary: 'The front desk, invoices and payments',
    subtitle:
      'All of Reception, plus invoices, payments, plans, exports and changes to memberships.',
    permissions: ['billing'],
  },
  {
    value: 'admin',
    label: 'Admin',
    noun: 'an admin',
    tone: 'primary',
    summary: 'Everything, with staff and settings',
    subtitle:
      'All of Billing, plus staff, the activity log and center settings, such as the bank details.',
    permissions: ['billing', 'admin'],
  },
];

export function getStaffLevel({ role, permissions }) {
  if (role !== 'staff') return MEMBER_LEVEL;
  return STAFF_LEVELS.findLast(level =>
    level.permissions.every(permission => permissions.includes(permission)),
  );
}

/** Returns the `role` and `permissions` of the level with `value`. */
export function buildRights(value) {
  const staffLevel = STAFF_LEVELS.find(level => level.value === value);
  return staffLevel
    ? { role: 'staff', permissions: staffLevel.permissions }
    : { role: 'member', permissions: [] };
}
