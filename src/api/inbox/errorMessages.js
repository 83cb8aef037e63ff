export const INBOX_MESSAGES = {
  dialer_unavailable: "This device can't make calls.",
  until_date_in_past: 'Choose today or a later date',
  reply_changed: 'The member just changed this reply. Read it again.',
  mail_batch_changed:
    'A colleague just changed one of these items, so nothing was done. Check the list again.',
  mail_recipient_left:
    "This member has left, so mail can't be logged for them.",
  mail_log_interrupted: 'Portico closed before this was confirmed.',
  mail_closed: 'This mail is no longer at reception.',
  mail_not_forwarded: 'Only forwarded mail has a tracking number.',
  mail_request_exists:
    'You already have a request for this mail. Withdraw it first.',
  mail_request_changed:
    'This request was just changed, withdrawn or completed.',
  forwarded_mail_reassigned:
    "Mail that was forwarded can't be moved to another member.",
  forward_address_required: 'Enter the address',
  scan_empty: 'Add at least one page first.',
  too_many_scan_pages: 'A scan holds at most 30 pages.',
};
