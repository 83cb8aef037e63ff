import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Package from 'lucide-react-native/icons/package';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Phone from 'lucide-react-native/icons/phone';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCenter } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import {
  formatMonthName,
  formatRelativeDay,
  formatTime,
} from '../../../lib/dates';
import { formatMoney } from '../../../lib/money';
import { formatCount, joinDetails } from '../../../lib/text';
import { describeStandingAction } from '../../inbox/mail/mailLabels';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import ShortcutGrid from '../../ui/ShortcutGrid';
import Text from '../../ui/Text';
import TopServicesCard from '../../usage/TopServicesCard';

const SHORTCUTS = [
  { title: 'Log call', icon: PhoneIncoming, routeName: 'LogPhoneMessage' },
  { title: 'Log mail', icon: PackagePlus, routeName: 'LogMail' },
  {
    title: 'New invoice',
    icon: FilePlus,
    routeName: 'NewInvoice',
    permission: 'billing',
  },
  { title: 'Add usage', icon: Printer, routeName: 'RecordUsage' },
];

function describeInvoices({ openInvoiceCount, overdueInvoiceCount }) {
  if (openInvoiceCount === 0) return 'Nothing to pay';
  return joinDetails(
    formatCount(openInvoiceCount, 'open invoice'),
    overdueInvoiceCount > 0 && `${overdueInvoiceCount} overdue`,
  );
}

function describeBookings({ futureBookingCount, nextBookingStart }, today) {
  if (!nextBookingStart) return 'None coming up';
  return joinDetails(
    `${futureBookingCount} coming up`,
    `${formatRelativeDay(nextBookingStart, today)}, ${formatTime(nextBookingStart)}`,
  );
}

/** A member's balance, records and usage. Each part opens the Desk screen for that member. */
export default function MemberActivity({ overview }) {
  const navigation = useNavigation();
  const today = useToday();
  const hasBilling = overview.balance !== null;

  function openRoute(routeName) {
    navigation.navigate(routeName, { memberId: overview.id });
  }

  return (
    <>
      {overview.active && (
        <ShortcutGrid
          shortcuts={SHORTCUTS}
          params={{ memberId: overview.id }}
        />
      )}
      <RowGroup>
        {hasBilling && (
          <InvoicesRow
            overview={overview}
            onPress={() => openRoute('DeskInvoices')}
          />
        )}
        <ListRow
          icon={CalendarDays}
          tone={overview.futureBookingCount > 0 ? 'primary' : 'neutral'}
          title="Bookings"
          subtitle={describeBookings(overview, today)}
          onPress={() => openRoute('DeskMemberBookings')}
        />
        <ListRow
          icon={Phone}
          tone={overview.unreadCallCount > 0 ? 'info' : 'neutral'}
          title="Calls"
          subtitle={`${overview.unreadCallCount || 'None'} unread`}
          onPress={() => openRoute('DeskPhoneMessages')}
        />
        <ListRow
          icon={Package}
          tone={overview.waitingMailCount > 0 ? 'warning' : 'neutral'}
          title="Mail"
          subtitle={joinDetails(
            `${overview.waitingMailCount || 'Nothing'} waiting`,
            describeStandingAction(overview),
          )}
          onPress={() => openRoute('DeskMailNotices')}
        />
      </RowGroup>
      <SectionLabel
        title={`${formatMonthName(today)} usage`}
        actionTitle="See all"
        onAction={() => openRoute('DeskMemberUsage')}
      />
      <TopServicesCard
        services={overview.topServices}
        onPress={() => openRoute('DeskMemberUsage')}
      />
    </>
  );
}

/** Ends in the balance of the member's company, if it has open invoices. */
function InvoicesRow({ overview, onPress }) {
  const { currency } = useCenter();
  const isOverdue = overview.overdueInvoiceCount > 0;
  const balance = (
    <Text variant="rowTitle" color={isOverdue ? 'error' : 'text'}>
      {formatMoney(overview.balance, currency)}
    </Text>
  );
  return (
    <ListRow
      icon={ReceiptText}
      tone={isOverdue ? 'error' : 'neutral'}
      title="Invoices"
      subtitle={describeInvoices(overview)}
      trailing={overview.openInvoiceCount > 0 ? balance : undefined}
      onPress={onPress}
    />
  );
}
