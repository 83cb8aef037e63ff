export const GUESTS_KEY = ['guests'];

export const GUEST_KEYS_BY_EVENT = { 'guest:changed': [GUESTS_KEY] };
