export const BILLING_MESSAGES = {
  balance_changed: 'The amount due has changed. Check it and pay again.',
  payment_failed:
    "The payment failed, and you weren't charged. Open the invoice to try again.",
  payment_action_required:
    'Your bank needs your confirmation. Open the invoice to continue.',
  payment_not_cancelled:
    "We couldn't cancel the payment, so it's still pending. Try again in a moment.",
  payment_not_stalled: 'This payment no longer needs a result from you.',
  payment_app_missing:
    "That app isn't on this phone. Choose another way to confirm.",
  card_form_reloaded: 'The form had to reload. Enter your card again.',
  payment_pending: 'A payment for this invoice is already being confirmed.',
  invoice_not_payable: 'This invoice no longer needs paying.',
  cards_not_accepted: "The center doesn't take cards in the app.",
  card_form_unavailable:
    "The card provider isn't answering. Try again in a moment.",
  amount_exceeds_balance: "That's more than the amount due",
  amount_exceeds_credit: "That's more than the company's credit",
  amount_exceeds_deposit: "That's more than the deposit held",
  amount_not_whole: 'This currency has no decimals',
  duplicate_amount:
    'Not saved: the same amount was already entered within a week. If this is another one, save again.',
  credit_already_refunded:
    'Some of this money has been refunded. Reverse that refund first.',
  deposit_already_released:
    'This deposit has been released. Reverse the release first.',
  credit_note_too_large: "That's more than is left to credit",
  invoice_not_creditable: "This invoice is void, so it can't be credited.",
  payment_date_too_early: "That's more than 60 days before the invoice",
  future_payment_date: 'Choose today or an earlier date',
  invoice_void: "This invoice is void, so it can't be sent again.",
  already_reminded: 'A reminder already went out today. Try again tomorrow.',
  already_resent: 'This invoice was already resent today. Try again tomorrow.',
  nothing_overdue: 'This company no longer has an overdue invoice.',
  no_billing_recipient:
    'Nothing was sent: this company has no billing contact or billing e-mail. Add one on its page.',
  payment_not_reversible: 'This has already been reversed.',
  invoice_not_voidable:
    'This invoice has a payment or a credit note, or is already void.',
  negative_total:
    "The discounts are larger than the charges. The total can't be negative.",
  due_date_in_past: 'Choose today or a later date',
  invalid_period: "Can't be before the start",
  empty_invoice: 'There is nothing to invoice yet. Add a line with a price.',
  plan_fee_not_due:
    'This company has no fees left to invoice for that month. Switch them off and try again.',
  month_too_far_ahead: 'Choose a month within the next year.',
  pdf_unavailable: "We couldn't make the PDF. Try again.",
  download_failed: "We couldn't download the file. Try again.",
};
