import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet } from 'react-native';
import { useRemindCompany } from '../../../api/billing/deskReminders';
import { useCenter } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDayDistance } from '../../../lib/dates';
import { formatMoney } from '../../../lib/money';
import { buildDialUrl } from '../../../lib/phoneNumbers';
import { formatCount, joinDetails } from '../../../lib/text';
import { spacing } from '../../../theme/metrics';
import { describeDueDate } from '../../accounts/companies/companyLabels';
import DialButton from '../../inbox/phoneMessages/DialButton';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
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
  return (
    <>
      <ListRow
        title={debtor.name}
        subtitle={joinDetails(
          formatCount(debtor.invoiceCount, 'invoice'),
          debtor.contactName,
        )}
        trailing={
          <Column align="flex-end">
            <Text variant="rowTitle" color={isLate ? 'error' : 'text'}>
              {formatMoney(debtor.amount, currency)}
            </Text>
            <Caption color={isLate ? 'error' : 'textMuted'}>
              {describeDueDate({ nextDueDate: debtor.dueDate }, today)}
            </Caption>
          </Column>
        }
        onPress={() =>
          navigation.navigate('DeskInvoices', {
            companyId: debtor.id,
            status: 'open',
          })
        }
      >
        {isLate && debtor.overdueAmount !== debtor.amount && (
          <Caption color="error">
            {formatMoney(debtor.overdueAmount, currency)} of it is late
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
  const remindCompany = useRemindCompany();
  const dialUrl = buildDialUrl(debtor.contactPhone);
  return (
    <Row justify="space-between" wrap style={styles.actions}>
      {dialUrl ? (
        <DialButton
          title={debtor.contactPhone}
          aria-label={`Call ${debtor.contactName}, ${debtor.contactPhone}`}
          icon={Phone}
          variant="outline"
          compact
          dialUrl={dialUrl}
          style={styles.dialButton}
        />
      ) : (
        <Caption>No phone number</Caption>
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

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.card, paddingBottom: spacing.md },
  dialButton: { maxWidth: '100%', paddingHorizontal: spacing.md },
});
