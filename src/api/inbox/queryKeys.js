export const CALL_INSTRUCTIONS_KEY = ['call-instructions'];
export const MAIL_NOTICES_KEY = ['mail-notices'];
export const PHONE_MESSAGES_KEY = ['phone-messages'];

export const INBOX_KEYS_BY_EVENT = {
  'call-instructions:changed': [CALL_INSTRUCTIONS_KEY],
  'mail-notice:changed': [MAIL_NOTICES_KEY],
  'phone-message:changed': [PHONE_MESSAGES_KEY],
};
