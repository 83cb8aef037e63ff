import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { formatTime } from '../../lib/dates';
import { formatMoney, isPositiveAmount } from '../../lib/money';
import { joinDetails } from '../../lib/text';
import { createStyleHook } from '../../theme';
import { radii, sizes } from '../../theme/metrics';
import MessageBubble from '../threads/MessageBubble';
import MessageRow from '../threads/MessageRow';
import Caption from '../ui/Caption';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Photo from '../ui/Photo';
import Touchable from '../ui/Touchable';

/** `row` comes from buildThreadRows. */
export default function TicketMessageRow({ row, charge, today }) {
  const { message, isOwn, separatorDate, isGroupStart, isGroupEnd } = row;
  const senderLabel =
    message.side === 'desk' ? `${message.senderName}, reception` : undefined;
  return (
    <MessageRow isOwn={isOwn} separatorDate={separatorDate} today={today}>
      {isGroupStart && senderLabel && <Caption>{senderLabel}</Caption>}
      {message.text && (
        <MessageBubble
          message={message}
          isOwn={isOwn}
          senderLabel={senderLabel}
        />
      )}
      {message.photoUrl && <PhotoMessage photoUrl={message.photoUrl} />}
      {message.creditNote && (
        <CreditNoteMessage
          creditNote={message.creditNote}
          invoiceBalance={charge.invoiceBalance}
        />
      )}
      {isGroupEnd && <Caption>{formatTime(message.sentAt)}</Caption>}
    </MessageRow>
  );
}

function PhotoMessage({ photoUrl }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="Open photo"
      onPress={() => navigation.navigate('TicketPhoto', { photoUrl })}
    >
      <Photo photoUrl={photoUrl} style={styles.photo} />
    </Touchable>
  );
}

function CreditNoteMessage({ creditNote, invoiceBalance }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: creditNoteId, number, total, currency } = creditNote;
  const balanceLabel = isPositiveAmount(invoiceBalance)
    ? `now ${formatMoney(invoiceBalance, currency)} to pay`
    : 'invoice settled';
  return (
    <Card padded={false} style={styles.creditNote}>
      <ListRow
        icon={ReceiptText}
        tone="success"
        title={`${formatMoney(total, currency)} credited`}
        subtitle={joinDetails(number, balanceLabel)}
        onPress={() => navigation.navigate('CreditNote', { creditNoteId })}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  photo: {
    height: sizes.heroPhoto,
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    backgroundColor: colors.divider,
  },
  creditNote: { alignSelf: 'stretch' },
}));
