export const ACCOUNT_MESSAGES = {
  plan_required: 'Choose a plan',
  email_code_required: 'Enter the code sent to your new address',
  email_taken:
    'Someone with this address is already invited. If they have left, reactivate their account.',
  member_not_found: 'This member has left or is no longer listed.',
  last_staff:
    'The center needs one active admin. Make someone else an admin first.',
  permissions_without_staff_role: 'Only staff can have these rights.',
  currency_fixed: "The currency can't change once an invoice exists",
  import_too_large: 'That file is larger than 2 MB. Split it in two.',
  import_too_many_rows: 'That file has more than 5,000 rows. Split it in two.',
  import_unreadable:
    "That isn't a CSV file. In your spreadsheet, save it as CSV UTF-8.",
  import_header_not_found:
    'That file has no header row. Add one with Email, Name, Company and Plan.',
  import_no_rows: 'That file has a header but no members.',
  import_invalid_rows:
    'A plan changed since the preview, so nobody was imported. Choose the file again.',
};
