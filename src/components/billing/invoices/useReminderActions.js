import BellRing from 'lucide-react-native/icons/bell-ring';
import Send from 'lucide-react-native/icons/send';
import {
  useRemindInvoice,
  useResendInvoice,
} from '../../../api/billing/deskReminders';
import { showErrorToast } from '../../../hooks/toasts';
import { useToday } from '../../../hooks/useCenterTime';
import { useWrite } from '../../../hooks/useWrite';
import { formatDayDistance } from '../../../lib/dates';
import { isInvoiceOpen } from '../../../lib/invoices';

/** Returns Remind and Resend as actions of a ScreenMenu. */
export function useReminderActions(invoice) {
  const today = useToday();
  const remind = useRemindInvoice(invoice.id);
  const resend = useResendInvoice(invoice.id);
  const { startWrite } = useWrite();

  function buildAction({
    title,
    mutation,
    successMessage,
    disabled,
    ...rowProps
  }) {
    const write = {
      title,
      send: () => mutation.mutateAsync(),
      successMessage,
      onError: showErrorToast,
    };
    return {
      ...rowProps,
      title,
      disabled: disabled || mutation.isPending,
      onPress: () => startWrite(write),
    };
  }

  return [
    isInvoiceOpen(invoice) &&
      buildAction({
        title: 'Remind',
        subtitle: describeReminder(invoice, today),
        icon: BellRing,
        disabled: invoice.hasPendingPayment || invoice.remindedOn === today,
        mutation: remind,
        successMessage: 'Reminder sent',
      }),
    invoice.status !== 'void' &&
      buildAction({
        title: 'Resend',
        subtitle: invoice.resentOn
          ? `Resent ${formatDayDistance(invoice.resentOn, today)}`
          : 'E-mail the invoice again',
        icon: Send,
        disabled: invoice.resentOn === today,
        mutation: resend,
        successMessage: `${invoice.number} resent`,
      }),
  ];
}

function describeReminder({ hasPendingPayment, remindedOn }, today) {
  if (hasPendingPayment) return 'A card payment is on its way';
  return remindedOn
    ? `Reminded ${formatDayDistance(remindedOn, today)}`
    : 'Ask the billing contacts to pay';
}
