import { useNavigation } from '@react-navigation/native';
import { formatDate } from '../../../lib/dates';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import ChargeRow from '../charges/ChargeRow';

export default function CreditNoteSection({ creditNotes }) {
  const navigation = useNavigation();
  if (creditNotes.length === 0) return null;
  return (
    <>
      <SectionLabel title="Credit notes" />
      <RowGroup>
        {creditNotes.map(({ id, number, issuedAt, total, currency }) => (
          <ChargeRow
            key={id}
            title={number}
            subtitle={formatDate(issuedAt, 'MMM d, yyyy')}
            amount={total}
            currency={currency}
            onPress={() =>
              navigation.navigate('CreditNote', { creditNoteId: id })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
