import { useNavigation } from '@react-navigation/native';
import { formatDate } from '../../../lib/dates';
import { formatMoney } from '../../../lib/money';
import Badge from '../../ui/Badge';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';

export default function CreditNoteRow({ creditNote }) {
  const navigation = useNavigation();
  const { id, number, issuedAt, total, currency, reason } = creditNote;
  return (
    <ListRow
      title={number}
      subtitle={`Issued ${formatDate(issuedAt, 'MMM d, yyyy')}`}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="rowTitle">{formatMoney(total, currency)}</Text>
          <Badge label="Credited" tone="success" />
        </Column>
      }
      onPress={() => navigation.navigate('CreditNote', { creditNoteId: id })}
    >
      {Boolean(reason) && <Caption>{reason}</Caption>}
    </ListRow>
  );
}
