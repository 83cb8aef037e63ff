export const COMMUNITY_EVENTS = {};
