export const DESK_MEMBERS_KEY = ['desk-members'];
export const DESK_MEMBER_KEY = ['desk-member'];

export const ACCOUNT_KEYS_BY_EVENT = {
  'member:changed': [DESK_MEMBERS_KEY, DESK_MEMBER_KEY],
  'booking:changed': [DESK_MEMBER_KEY],
  'invoice:changed': [DESK_MEMBER_KEY],
  'mail-notice:changed': [DESK_MEMBER_KEY],
  'phone-message:changed': [DESK_MEMBER_KEY],
  'plan:changed': [DESK_MEMBER_KEY],
  'usage:changed': [DESK_MEMBER_KEY],
  // The tax percent and the time zone affect most responses. The empty key matches every query.
  'center:changed': [[]],
};
