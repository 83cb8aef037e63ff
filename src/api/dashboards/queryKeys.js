export const HOME_KEY = ['home'];
export const DESK_AGENDA_KEY = ['desk-agenda'];
export const DESK_MONEY_KEY = ['desk-money'];
// The part of the Money figures that includes room use.
export const DESK_MONTH_KEY = [...DESK_MONEY_KEY, 'month'];
export const DESK_SEARCH_KEY = ['desk-search'];
export const DESK_SUMMARY_KEY = ['desk-summary'];
export const DESK_TODOS_KEY = ['desk-todos'];

export const DASHBOARD_KEYS_BY_EVENT = {
  'announcement:changed': [HOME_KEY],
  'booking:changed': [
    HOME_KEY,
    DESK_MONTH_KEY,
    DESK_SUMMARY_KEY,
    DESK_AGENDA_KEY,
  ],
  'company:changed': [
    HOME_KEY,
    DESK_MONEY_KEY,
    DESK_TODOS_KEY,
    DESK_SEARCH_KEY,
  ],
  'conversation:changed': [HOME_KEY],
  'guest:changed': [HOME_KEY, DESK_SUMMARY_KEY, DESK_AGENDA_KEY],
  'invoice:changed': [
    HOME_KEY,
    DESK_MONEY_KEY,
    DESK_TODOS_KEY,
    DESK_SEARCH_KEY,
  ],
  'mail-notice:changed': [HOME_KEY, DESK_SUMMARY_KEY, DESK_TODOS_KEY],
  'member:changed': [HOME_KEY, DESK_MONEY_KEY, DESK_TODOS_KEY, DESK_SEARCH_KEY],
  'phone-message:changed': [HOME_KEY, DESK_SUMMARY_KEY, DESK_TODOS_KEY],
  'plan:changed': [HOME_KEY],
  'profile:changed': [HOME_KEY],
  'report:changed': [DESK_TODOS_KEY],
  'room:changed': [HOME_KEY, DESK_MONTH_KEY, DESK_SUMMARY_KEY, DESK_AGENDA_KEY],
  'ticket:changed': [HOME_KEY, DESK_TODOS_KEY],
  'usage:changed': [HOME_KEY],
};
