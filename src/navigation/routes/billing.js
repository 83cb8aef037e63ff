import InvoiceDetailScreen from '../../screens/billing/InvoiceDetailScreen';
import PaymentScreen from '../../screens/billing/PaymentScreen';
import ReceiptScreen from '../../screens/billing/ReceiptScreen';

export const BILLING_ROUTES = [
  { name: 'InvoiceDetail', component: InvoiceDetailScreen, title: 'Invoice' },
  { name: 'Payment', component: PaymentScreen, title: 'Payment' },
  { name: 'Receipt', component: ReceiptScreen, title: 'Receipt' },
];
