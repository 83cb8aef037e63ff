export const MEMBER_EVENTS = {};
