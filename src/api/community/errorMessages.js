export const COMMUNITY_MESSAGES = {
  self_message: "You can't message yourself.",
  self_block: "You can't block yourself.",
  query_too_short: 'A search needs at least 2 characters.',
  recipient_blocked: 'Unblock this member to message them.',
  recipient_unavailable: "This member can't receive your messages.",
  message_deleted: 'This message was deleted too long ago to be reported.',
  too_many_messages:
    'You can send 60 messages a minute. Wait a moment, then try again.',
};
