export const DESK_MEMBERS_KEY = ['desk-members'];
export const DESK_MEMBER_KEY = ['desk-member'];

export const COMPANIES_KEY = ['companies'];
export const EFFECT_PREVIEWS_KEY = ['effect-previews'];

const CHARGE_KEYS = [DESK_MEMBER_KEY, COMPANIES_KEY, EFFECT_PREVIEWS_KEY];

export const ACCOUNT_KEYS_BY_EVENT = {
  'member:changed': [DESK_MEMBERS_KEY, ...CHARGE_KEYS],
  'company:changed': [DESK_MEMBERS_KEY, ...CHARGE_KEYS],
  'booking:changed': [DESK_MEMBER_KEY],
  'invoice:changed': CHARGE_KEYS,
  'mail-notice:changed': [DESK_MEMBER_KEY],
  'phone-message:changed': [DESK_MEMBER_KEY],
  'plan:changed': CHARGE_KEYS,
  'usage:changed': CHARGE_KEYS,
  // The tax percent and the time zone affect most responses. The empty key matches every query.
  'center:changed': [[]],
};
