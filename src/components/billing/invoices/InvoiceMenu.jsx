import Ban from 'lucide-react-native/icons/ban';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { isInvoiceReissuable } from '../../../lib/invoices';
import ScreenMenu from '../../layout/ScreenMenu';
import { useReminderActions } from './useReminderActions';

export default function InvoiceMenu({ invoice }) {
  const reminderActions = useReminderActions(invoice);
  const actions = [
    ...reminderActions,
    isInvoiceReissuable(invoice) && {
      title: 'Correct and reissue',
      icon: FilePlus,
      routeName: 'ReissueInvoice',
    },
    invoice.status !== 'void' && {
      title: 'Credit note',
      subtitle: 'Take some or all of it off',
      icon: FileMinus,
      routeName: 'NewCreditNote',
    },
    invoice.isVoidable && {
      title: 'Void invoice',
      subtitle: invoice.hasPendingPayment
        ? 'Not while a card payment is pending'
        : 'Cancel it, so that it can be reissued',
      icon: Ban,
      tone: 'error',
      disabled: invoice.hasPendingPayment,
      routeName: 'VoidInvoice',
    },
  ];
  return (
    <ScreenMenu
      title={invoice.number}
      actions={actions}
      params={{ invoiceId: invoice.id }}
    />
  );
}
