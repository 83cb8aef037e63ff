import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isInvoiceOpen } from '../../lib/invoices';
import { formatCount, joinDetails } from '../../lib/text';
import { spacing } from '../../theme/metrics';
import Column from '../ui/Column';
import Footnote from '../ui/Footnote';
import MemberRow from '../ui/MemberRow';
import RowGroup from '../ui/RowGroup';
import ChargeCard from './ChargeCard';

function formatUsage({ line, entryCount, memberCount }) {
  if (entryCount === 0) return 'No usage recorded';
  const entries =
    line.serviceCode === 'room_hours'
      ? formatCount(entryCount, 'booking')
      : formatCount(entryCount, 'entry', 'entries');
  return `${entries} by ${formatCount(memberCount, 'person', 'people')}`;
}

/** What precedes a ticket's messages: its member, for staff, and the questioned charge. */
export default function TicketDetails({ side, ticket }) {
  const navigation = useNavigation();
  const { member, charge } = ticket;
  return (
    <Column gap="md" style={styles.details}>
      {side === 'desk' && (
        <RowGroup>
          <MemberRow
            member={member}
            onPress={() =>
              navigation.navigate('DeskMember', { memberId: member.id })
            }
          />
        </RowGroup>
      )}
      {charge && <QuestionedCharge side={side} ticket={ticket} />}
    </Column>
  );
}

function QuestionedCharge({ side, ticket: { status, invoiceNumber, charge } }) {
  const navigation = useNavigation();
  const { companyId, invoiceId, invoiceStatus } = charge;
  const isDesk = side === 'desk';

  function openUsage(params) {
    if (isDesk)
      navigation.navigate('DeskUsageEntries', { companyId, ...params });
    else navigation.navigate('UsageEntries', params);
  }

  return (
    <>
      <ChargeCard
        line={charge.line}
        invoiceLabel={joinDetails(
          invoiceNumber,
          invoiceStatus === 'void' && 'Void',
        )}
        currency={charge.currency}
        usageLabel={formatUsage(charge)}
        onOpenInvoice={() =>
          navigation.navigate(isDesk ? 'DeskInvoice' : 'InvoiceDetail', {
            invoiceId,
          })
        }
        onOpenUsage={openUsage}
      />
      {status === 'open' && isInvoiceOpen({ status: invoiceStatus }) && (
        <Footnote>Payment reminders pause while this is open.</Footnote>
      )}
    </>
  );
}

const styles = StyleSheet.create({ details: { paddingTop: spacing.sm } });
