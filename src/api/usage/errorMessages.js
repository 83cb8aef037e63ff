export const USAGE_MESSAGES = {
  plan_name_taken: 'Another plan has this name',
  plan_archived: 'This plan is archived. Choose another.',
  plan_overlap: 'This member has another plan on some of those days.',
  pending_item_invoiced:
    "This charge is already invoiced, so it can't be changed.",
  suggestion_already_added: 'Someone has already added this charge.',
  future_usage: "Can't be in the future",
  automatic_usage_entry: 'This entry goes with its booking, mail or guest.',
};
