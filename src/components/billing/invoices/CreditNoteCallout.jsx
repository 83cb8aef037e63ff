import Callout from '../../ui/Callout';

/** Explains a preview whose total is negative. */
export default function CreditNoteCallout() {
  return (
    <Callout
      tone="info"
      title="This becomes a credit note"
      message="The credits are larger than the charges. The difference pays open invoices first, then later ones."
    />
  );
}
