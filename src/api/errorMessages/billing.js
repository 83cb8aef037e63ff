export const BILLING_MESSAGES = {
  balance_changed: 'The amount due has changed. Check it and pay again.',
  payment_pending: 'A payment for this invoice is already being confirmed.',
  invoice_not_payable: 'This invoice no longer needs paying.',
  cards_not_accepted: "The center doesn't take cards in the app.",
};
