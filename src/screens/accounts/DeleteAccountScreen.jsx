import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import Layers from 'lucide-react-native/icons/layers';
import Mail from 'lucide-react-native/icons/mail';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserX from 'lucide-react-native/icons/user-x';
import { useDeleteAccount } from '../../api/accounts/profile';
import { useHome } from '../../api/dashboards/home';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import Callout from '../../components/ui/Callout';
import ConfirmButton from '../../components/ui/ConfirmButton';
import IconHeading from '../../components/ui/IconHeading';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import { formatMoney, isPositiveAmount } from '../../lib/money';
import { formatCount } from '../../lib/text';

function listConsequences({ planId, isBillingContact, email }) {
  return [
    {
      icon: Eraser,
      title: 'Your data is erased',
      subtitle:
        'Profile, e-mail address, photos, phone messages, mail notices, booking titles, guests, chats and help requests.',
    },
    {
      icon: CalendarX,
      title: 'Upcoming bookings are cancelled',
    },
    planId && {
      icon: Layers,
      title: 'Your plan may go on',
      subtitle:
        'While a colleague still has an account, your company pays for it until reception ends it.',
    },
    {
      icon: CalendarOff,
      title: "If you're the last in your company",
      subtitle:
        'Your plan and any monthly items are charged to the end of this month at the latest. Unbilled extras go on a last invoice, by e-mail.',
    },
    isBillingContact && {
      icon: Mail,
      title: 'Your address may be kept for invoices',
      subtitle: `If you're the last billing contact and anything is left to settle, ${email} becomes the company's billing e-mail, unless it has one.`,
    },
    {
      icon: ReceiptText,
      title: 'The center keeps its records',
      subtitle: 'Invoices, payments and any reported messages.',
    },
  ].filter(Boolean);
}

export default function DeleteAccountScreen() {
  const { balance, center, member, waitingMailCount } = useHome().data;
  const deleteAccount = useDeleteAccount();
  return (
    <Screen
      footer={
        <ConfirmButton
          title="Delete my account"
          variant="danger"
          dialog={{
            title: 'Delete your account?',
            message:
              "Your data is erased now, and you're signed out on every phone.",
            mutation: deleteAccount,
            confirmTitle: 'Delete for good',
            closeTitle: 'Keep my account',
          }}
        />
      }
    >
      <ScrollContent>
        <IconHeading
          icon={UserX}
          tone="error"
          title="This can't be undone"
          message={`To use Portico again, you'd need a new invitation from ${center.name}.`}
        />
        {isPositiveAmount(balance) && (
          <Callout
            tone="warning"
            title={`${formatMoney(balance, center.currency)} is still due`}
            message="You'll still owe it, and can no longer pay it in the app."
          />
        )}
        {waitingMailCount > 0 && (
          <Callout
            tone="warning"
            title={`${formatCount(waitingMailCount, 'mail item is', 'mail items are')} still at reception`}
            message="Collect your mail first. Otherwise reception gets your name and a list of what's left, and your open mail requests are cancelled."
          />
        )}
        <RowGroup>
          {listConsequences(member).map(rowProps => (
            <ListRow key={rowProps.title} tone="neutral" {...rowProps} />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
