export const AUDIT_EVENTS_KEY = ['audit-events'];

export const AUDIT_KEYS_BY_EVENT = {
  'audit-event:changed': [AUDIT_EVENTS_KEY],
  // The viewer's own write updates an open history even without a socket.
  'company:changed': [AUDIT_EVENTS_KEY],
  'invoice:changed': [AUDIT_EVENTS_KEY],
};
