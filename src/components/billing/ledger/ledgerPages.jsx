import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import CreditEntryRow from './CreditEntryRow';
import MovementRow from './MovementRow';

const renderMovement = movement => <MovementRow movement={movement} />;

export const LEDGER_PAGES = [
  {
    value: 'payments',
    label: 'Payments',
    totalLabel: 'Paid, less refunds',
    caption: 'Every payment and refund has a receipt.',
    icon: Banknote,
    emptyTitle: 'No payments yet',
    renderItem: renderMovement,
  },
  {
    value: 'credit',
    label: 'Credit',
    totalLabel: 'Unused credit',
    caption:
      'Credit pays open invoices at once. The rest comes off the next one.',
    icon: Wallet,
    emptyTitle: 'No credit yet',
    renderItem: entry => <CreditEntryRow entry={entry} />,
  },
  {
    value: 'deposit',
    label: 'Deposit',
    totalLabel: 'Deposit held',
    caption: 'A deposit pays no invoice until the center releases it.',
    icon: Landmark,
    emptyTitle: 'No deposit held',
    renderItem: renderMovement,
  },
];
