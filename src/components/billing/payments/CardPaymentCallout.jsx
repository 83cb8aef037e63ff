import Callout from '../../ui/Callout';

/** Tells staff about a Desk invoice's pending, stalled or contradicted card payment, if it has one. */
export default function CardPaymentCallout({ invoice }) {
  if (invoice.stalledPaymentId)
    return (
      <Callout
        tone="warning"
        title="A card payment has had no answer for over an hour"
        message="Look it up in your card provider's dashboard, and record what it shows."
      />
    );
  if (invoice.hasPendingPayment)
    return (
      <Callout
        tone="info"
        title="A card payment is being confirmed"
        message="You can change this invoice again once the bank answers."
      />
    );
  return (
    invoice.hasContradictedPayment && (
      <Callout
        tone="warning"
        title="A card payment failed after all"
        message="It was recorded as charged, but the card provider now reports a failure. Open its receipt below, and reverse it."
      />
    )
  );
}
