export const INBOX_MESSAGES = {};
