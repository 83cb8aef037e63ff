import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useRemindCompany } from '../../../api/billing/deskReminders';
import { useCenter } from '../../../api/dashboards/home';
import { openDialer } from '../../../hooks/openDialer';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDayDistance } from '../../../lib/dates';
import { formatMoney } from '../../../lib/money';
import { buildDialUrl } from '../../../lib/phoneNumbers';
import { formatCount, joinDetails } from '../../../lib/text';
import { createStyleHook } from '../../../theme';
import { spacing } from '../../../theme/metrics';
import { describeDueDate } from '../../accounts/companies/companyLabels';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import IconButton from '../../ui/IconButton';
import ListRow from '../../ui/ListRow';
import MutationButton from '../../ui/MutationButton';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

/** The buttons are outside the tappable row, where a screen reader can reach them. */
export default function DebtorRow({ debtor }) {
  const navigation = useNavigation();
  const { currency } = useCenter();
  const today = useToday();
  const isLate = debtor.dueDate < today;
  const dueText = describeDueDate({ nextDueDate: debtor.dueDate }, today);
  return (
    <>
      <ListRow
        title={debtor.name}
        subtitle={!isLate && dueText}
        trailing={
          <Column align="flex-end">
            <Text variant="rowTitle">
              {formatMoney(debtor.amount, currency)}
            </Text>
            <Caption>{formatCount(debtor.invoiceCount, 'invoice')}</Caption>
          </Column>
        }
        onPress={() =>
          navigation.navigate('DeskInvoices', {
            companyId: debtor.id,
            status: 'open',
          })
        }
      >
        {isLate && (
          <Caption color="error">
            {joinDetails(formatMoney(debtor.overdueAmount, currency), dueText)}
          </Caption>
        )}
        {isLate && <Caption>{describeCollection(debtor, today)}</Caption>}
      </ListRow>
      {isLate && <CollectionActions debtor={debtor} />}
    </>
  );
}

function describeCollection(
  { hasOpenTicket, hasPendingPayment, remindedOn },
  today,
) {
  return joinDetails(
    remindedOn
      ? `Reminded ${formatDayDistance(remindedOn, today)}`
      : 'Not reminded yet',
    hasPendingPayment && 'Card payment pending',
    hasOpenTicket && 'Questioned a charge',
  );
}

function CollectionActions({ debtor }) {
  const styles = useStyles();
  const remindCompany = useRemindCompany();
  const dialUrl = buildDialUrl(debtor.contactPhone);
  return (
    <Row style={styles.actions}>
      <Column fill>
        {debtor.contactName && (
          <Caption numberOfLines={1}>{debtor.contactName}</Caption>
        )}
        <Caption selectable>{debtor.contactPhone || 'No phone number'}</Caption>
      </Column>
      {dialUrl && (
        <IconButton
          icon={Phone}
          label={`Call ${debtor.contactName}, ${debtor.contactPhone}`}
          color="textMuted"
          style={styles.callButton}
          onPress={() => openDialer(dialUrl)}
        />
      )}
      <MutationButton
        title="Remind"
        aria-label={`Remind ${debtor.name}`}
        variant="tonal"
        compact
        disabled={!debtor.isRemindable}
        mutation={remindCompany}
        variables={debtor.id}
        successMessage={({ invoiceCount }) =>
          `Reminded ${debtor.name} of ${formatCount(invoiceCount, 'invoice')}`
        }
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  actions: {
    // Overlaps the ListRow's bottom padding.
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.md,
  },
  callButton: { backgroundColor: colors.surfaceMuted },
}));
