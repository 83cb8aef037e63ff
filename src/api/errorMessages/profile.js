export const PROFILE_MESSAGES = {};
