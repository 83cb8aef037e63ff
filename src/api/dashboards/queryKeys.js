export const HOME_KEY = ['home'];
export const DESK_SUMMARY_KEY = ['desk-summary'];

export const DASHBOARD_KEYS_BY_EVENT = {
  'booking:changed': [HOME_KEY, DESK_SUMMARY_KEY],
  'company:changed': [HOME_KEY, DESK_SUMMARY_KEY],
  'conversation:changed': [HOME_KEY],
  'guest:changed': [HOME_KEY, DESK_SUMMARY_KEY],
  'invoice:changed': [HOME_KEY, DESK_SUMMARY_KEY],
  'mail-notice:changed': [HOME_KEY, DESK_SUMMARY_KEY],
  'member:changed': [HOME_KEY],
  'phone-message:changed': [HOME_KEY, DESK_SUMMARY_KEY],
  'plan:changed': [HOME_KEY],
  'profile:changed': [HOME_KEY],
  'report:changed': [DESK_SUMMARY_KEY],
  'room:changed': [HOME_KEY, DESK_SUMMARY_KEY],
  'usage:changed': [HOME_KEY],
};
