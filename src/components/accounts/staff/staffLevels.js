/** The sets of permissions that staff can have, each including the one before it. */
export const STAFF_LEVELS = [
  {
    value: 'reception',
    label: 'Reception',
    noun: 'a receptionist',
    subtitle:
      "Calls, mail, guests, rooms, usage and inviting members. Can't see what clients owe.",
    permissions: [],
  },
  {
    value: 'billing',
    label: 'Billing',
    noun: 'billing staff',
    subtitle:
      'All of Reception, plus invoices, payments, plans, exports and changes to memberships.',
    permissions: ['billing'],
  },
  {
    value: 'admin',
    label: 'Admin',
    noun: 'an admin',
    subtitle:
      'All of Billing, plus staff, the activity log and center settings, such as the bank details.',
    permissions: ['billing', 'admin'],
  },
];

export function getStaffLevel({ permissions }) {
  return STAFF_LEVELS.findLast(level =>
    level.permissions.every(permission => permissions.includes(permission)),
  );
}
