export const GUESTS_KEY = ['guests'];
export const DESK_GUESTS_KEY = [...GUESTS_KEY, 'desk'];
export const GUEST_PREVIEWS_KEY = [...GUESTS_KEY, 'preview'];

const PRICED_KEYS = [DESK_GUESTS_KEY, GUEST_PREVIEWS_KEY];

export const GUEST_KEYS_BY_EVENT = {
  'guest:changed': [GUESTS_KEY],
  'plan:changed': PRICED_KEYS,
  'usage:changed': PRICED_KEYS,
};
