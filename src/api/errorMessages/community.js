export const COMMUNITY_MESSAGES = {};
