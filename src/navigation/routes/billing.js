import CreditNoteScreen from '../../screens/billing/CreditNoteScreen';
import BillingRunScreen from '../../screens/billing/desk/BillingRunScreen';
import DeskInvoiceScreen from '../../screens/billing/desk/DeskInvoiceScreen';
import DeskInvoicesScreen from '../../screens/billing/desk/DeskInvoicesScreen';
import ExportScreen from '../../screens/billing/desk/ExportScreen';
import NewCreditNoteScreen from '../../screens/billing/desk/NewCreditNoteScreen';
import NewInvoiceScreen from '../../screens/billing/desk/NewInvoiceScreen';
import RecordMovementScreen from '../../screens/billing/desk/RecordMovementScreen';
import RecordPaymentScreen from '../../screens/billing/desk/RecordPaymentScreen';
import ReissueInvoiceScreen from '../../screens/billing/desk/ReissueInvoiceScreen';
import ResolvePaymentScreen from '../../screens/billing/desk/ResolvePaymentScreen';
import VoidInvoiceScreen from '../../screens/billing/desk/VoidInvoiceScreen';
import InvoiceDetailScreen from '../../screens/billing/InvoiceDetailScreen';
import LedgerScreen from '../../screens/billing/LedgerScreen';
import PaymentScreen from '../../screens/billing/PaymentScreen';
import ReceiptScreen from '../../screens/billing/ReceiptScreen';

export const BILLING_ROUTES = {
  InvoiceDetail: {
    screen: InvoiceDetailScreen,
    title: 'Invoice',
    path: 'invoices/:invoiceId',
  },
  CreditNote: {
    screen: CreditNoteScreen,
    title: 'Credit note',
    path: 'credit-notes/:creditNoteId',
  },
  Ledger: { screen: LedgerScreen, title: 'Payments and credit' },
  Payment: { screen: PaymentScreen, title: 'Payment' },
  Receipt: {
    screen: ReceiptScreen,
    title: 'Receipt',
    path: 'money-movements/:movementId',
    alias: ['payments/:paymentId'],
  },
};

export const DESK_BILLING_ROUTES = {
  DeskInvoices: {
    screen: DeskInvoicesScreen,
    title: 'Invoices',
    permission: 'billing',
  },
  DeskInvoice: {
    screen: DeskInvoiceScreen,
    title: 'Invoice',
    permission: 'billing',
  },
  DeskLedger: {
    screen: LedgerScreen,
    title: 'Payments and credit',
    permission: 'billing',
  },
  NewCreditNote: {
    screen: NewCreditNoteScreen,
    title: 'New credit note',
    permission: 'billing',
  },
  RecordMovement: {
    screen: RecordMovementScreen,
    title: 'Deposit or refund',
    permission: 'billing',
  },
  RecordPayment: {
    screen: RecordPaymentScreen,
    title: 'Record payment',
    permission: 'billing',
  },
  ResolvePayment: {
    screen: ResolvePaymentScreen,
    title: 'Card payment',
    permission: 'billing',
  },
  VoidInvoice: {
    screen: VoidInvoiceScreen,
    title: 'Void invoice',
    permission: 'billing',
  },
  Export: { screen: ExportScreen, title: 'Export', permission: 'billing' },
  NewInvoice: {
    screen: NewInvoiceScreen,
    title: 'New invoice',
    permission: 'billing',
  },
  ReissueInvoice: {
    screen: ReissueInvoiceScreen,
    title: 'Reissue invoice',
    permission: 'billing',
  },
  BillingRun: {
    screen: BillingRunScreen,
    title: 'Bill the month',
    permission: 'billing',
  },
};
