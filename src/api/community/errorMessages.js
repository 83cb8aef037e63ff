export const COMMUNITY_MESSAGES = {
  self_message: "You can't message yourself.",
  recipient_blocked: 'Unblock this member to message them.',
  recipient_unavailable: "This member can't receive your messages.",
  message_deleted: 'The sender has already deleted this message.',
};
