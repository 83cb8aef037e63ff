import { useFrameMessages } from './useFrameMessages';

/** Shows the fake bank's page in an iframe. In a frame, that page posts `returnUrl` in place of opening it. */
export default function FakePaymentActionView({
  actionUrl,
  returnUrl,
  onReturn,
}) {
  const frameRef = useFrameMessages(data => data === returnUrl && onReturn());
  return (
    <iframe
      ref={frameRef}
      title="Your bank"
      src={actionUrl}
      style={{ flex: 1, border: 0 }}
    />
  );
}
