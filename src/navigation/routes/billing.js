import DeskInvoiceScreen from '../../screens/billing/desk/DeskInvoiceScreen';
import DeskInvoicesScreen from '../../screens/billing/desk/DeskInvoicesScreen';
import ExportScreen from '../../screens/billing/desk/ExportScreen';
import RecordPaymentScreen from '../../screens/billing/desk/RecordPaymentScreen';
import VoidInvoiceScreen from '../../screens/billing/desk/VoidInvoiceScreen';
import InvoiceDetailScreen from '../../screens/billing/InvoiceDetailScreen';
import PaymentScreen from '../../screens/billing/PaymentScreen';
import ReceiptScreen from '../../screens/billing/ReceiptScreen';

export const BILLING_ROUTES = [
  {
    name: 'InvoiceDetail',
    component: InvoiceDetailScreen,
    title: 'Invoice',
    path: 'invoices/:invoiceId',
  },
  { name: 'Payment', component: PaymentScreen, title: 'Payment' },
  {
    name: 'Receipt',
    component: ReceiptScreen,
    title: 'Receipt',
    path: 'payments/:paymentId',
  },
  {
    name: 'DeskInvoices',
    component: DeskInvoicesScreen,
    title: 'Invoices',
    staffOnly: true,
  },
  {
    name: 'DeskInvoice',
    component: DeskInvoiceScreen,
    title: 'Invoice',
    staffOnly: true,
  },
  {
    name: 'RecordPayment',
    component: RecordPaymentScreen,
    title: 'Record payment',
    staffOnly: true,
  },
  {
    name: 'VoidInvoice',
    component: VoidInvoiceScreen,
    title: 'Void invoice',
    staffOnly: true,
  },
  { name: 'Export', component: ExportScreen, title: 'Export', staffOnly: true },
];
