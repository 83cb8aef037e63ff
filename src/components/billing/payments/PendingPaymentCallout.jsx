import Callout from '../../ui/Callout';

export default function PendingPaymentCallout() {
  return (
    <Callout
      tone="info"
      title="Your payment is being confirmed"
      message="There's no need to pay again. This invoice updates as soon as the bank answers."
    />
  );
}
