export const PLANS_KEY = ['plans'];
export const USAGE_KEY = ['usage'];

export const USAGE_KEYS_BY_EVENT = {
  'invoice:changed': [USAGE_KEY],
  'company:changed': [USAGE_KEY],
  'member:changed': [PLANS_KEY],
  'plan:changed': [PLANS_KEY, USAGE_KEY],
  'usage:changed': [USAGE_KEY],
};
