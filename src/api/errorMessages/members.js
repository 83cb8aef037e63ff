export const MEMBER_MESSAGES = {
  email_taken: 'Someone with this address is already invited',
  member_not_found: 'This member is no longer with the center.',
};
