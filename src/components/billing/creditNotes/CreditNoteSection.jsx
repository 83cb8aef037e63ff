import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import CreditNoteRow from './CreditNoteRow';

export default function CreditNoteSection({ creditNotes }) {
  if (creditNotes.length === 0) return null;
  return (
    <>
      <SectionLabel title="Credit notes" />
      <RowGroup>
        {creditNotes.map(creditNote => (
          <CreditNoteRow key={creditNote.id} creditNote={creditNote} />
        ))}
      </RowGroup>
    </>
  );
}
