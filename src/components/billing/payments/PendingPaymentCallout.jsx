import Callout from '../../ui/Callout';

export default function PendingPaymentCallout({ invoice }) {
  return invoice.actionPaymentId ? (
    <Callout
      tone="warning"
      title="Your bank needs your confirmation"
      message="Continue the payment to confirm or cancel it. It expires 15 minutes after you started it."
    />
  ) : (
    <Callout
      tone="info"
      title="A payment is being confirmed"
      message="There's no need to pay again. This invoice updates as soon as the bank answers."
    />
  );
}
