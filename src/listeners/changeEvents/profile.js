export const PROFILE_EVENTS = {};
