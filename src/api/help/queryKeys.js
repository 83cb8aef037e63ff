export const ANNOUNCEMENTS_KEY = ['announcements'];
export const TICKETS_KEY = ['tickets'];
export const TICKET_MESSAGES_KEY = ['ticket-messages'];

export const HELP_KEYS_BY_EVENT = {
  'announcement:changed': [ANNOUNCEMENTS_KEY],
  'company:changed': [TICKETS_KEY],
  'invoice:changed': [TICKETS_KEY],
  'member:changed': [TICKETS_KEY],
  'ticket:changed': [TICKETS_KEY, TICKET_MESSAGES_KEY],
};
