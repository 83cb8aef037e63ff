import BillingRunScreen from '../../screens/billing/desk/BillingRunScreen';
import DeskInvoiceScreen from '../../screens/billing/desk/DeskInvoiceScreen';
import DeskInvoicesScreen from '../../screens/billing/desk/DeskInvoicesScreen';
import ExportScreen from '../../screens/billing/desk/ExportScreen';
import NewInvoiceScreen from '../../screens/billing/desk/NewInvoiceScreen';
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
];

export const DESK_BILLING_ROUTES = [
  { name: 'DeskInvoices', component: DeskInvoicesScreen, title: 'Invoices' },
  { name: 'DeskInvoice', component: DeskInvoiceScreen, title: 'Invoice' },
  {
    name: 'RecordPayment',
    component: RecordPaymentScreen,
    title: 'Record payment',
  },
  { name: 'VoidInvoice', component: VoidInvoiceScreen, title: 'Void invoice' },
  { name: 'Export', component: ExportScreen, title: 'Export' },
  { name: 'NewInvoice', component: NewInvoiceScreen, title: 'New invoice' },
  { name: 'BillingRun', component: BillingRunScreen, title: 'Bill the month' },
];
