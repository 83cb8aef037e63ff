import { CALL_INSTRUCTIONS_KEY } from './callInstructions';
import { MAIL_NOTICE_AFFECTED_KEYS } from './mailNotices';
import { PHONE_MESSAGE_AFFECTED_KEYS } from './phoneMessages';

export const INBOX_EVENTS = {
  'phone-message:changed': () => PHONE_MESSAGE_AFFECTED_KEYS,
  'mail-notice:changed': () => MAIL_NOTICE_AFFECTED_KEYS,
  'call-instructions:changed': () => [CALL_INSTRUCTIONS_KEY],
};
