export const USAGE_MESSAGES = {
  plan_name_taken: 'Another plan has this name',
  future_usage: "Can't be in the future",
  automatic_usage_entry: 'This entry goes with its booking, mail or guest.',
};
