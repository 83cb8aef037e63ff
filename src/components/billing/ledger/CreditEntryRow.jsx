import { useNavigation } from '@react-navigation/native';
import { useCenter } from '../../../api/dashboards/home';
import { formatSignedMoney, isPositiveAmount } from '../../../lib/money';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';
import { useInvoiceDateFormat } from '../invoices/useInvoiceDateFormat';
import { useOpenInvoice } from '../invoices/useOpenInvoice';

const TITLES_BY_MOVEMENT_KIND = {
  payment: { added: 'Left over from a payment', taken: 'Payment reversed' },
  deposit_release: {
    added: 'Deposit released',
    taken: 'Deposit release reversed',
  },
  refund: { added: 'Refund reversed', taken: 'Refund' },
};

function describeEntry({
  amount,
  creditNoteNumber,
  invoiceNumber,
  movementKind,
}) {
  const isAdded = isPositiveAmount(amount);
  if (creditNoteNumber) return `Credit note ${creditNoteNumber}`;
  if (invoiceNumber)
    return `${isAdded ? 'Back from' : 'Used for'} ${invoiceNumber}`;
  return TITLES_BY_MOVEMENT_KIND[movementKind][isAdded ? 'added' : 'taken'];
}

export default function CreditEntryRow({ entry }) {
  const navigation = useNavigation();
  const openInvoice = useOpenInvoice();
  const formatDay = useInvoiceDateFormat();
  const { currency } = useCenter();
  const { amount, creditNoteId, invoiceId, movementId } = entry;

  function openCause() {
    if (creditNoteId) navigation.navigate('CreditNote', { creditNoteId });
    else if (invoiceId) openInvoice(invoiceId);
    else navigation.navigate('Receipt', { movementId });
  }

  return (
    <ListRow
      title={describeEntry(entry)}
      subtitle={formatDay(entry.createdAt)}
      trailing={
        <Text
          variant="rowTitle"
          color={isPositiveAmount(amount) ? 'success' : 'text'}
        >
          {formatSignedMoney(amount, currency)}
        </Text>
      }
      onPress={openCause}
    />
  );
}
