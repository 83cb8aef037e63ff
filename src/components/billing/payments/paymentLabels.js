import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Signature from 'lucide-react-native/icons/signature';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { formatDate, formatDateTime } from '../../../lib/dates';

export const PAYMENT_METHODS = {
  card: { label: 'Card', icon: CreditCard },
  cash: { label: 'Cash', icon: Banknote },
  transfer: { label: 'Transfer', icon: Landmark },
  check: { label: 'Check', icon: Signature },
  credit: { label: 'From credit', icon: Wallet },
};

const OUTCOMES = {
  pending: { label: 'pending', tone: 'info', icon: Clock },
  succeeded: { label: 'received', tone: 'success', icon: Check },
  failed: { label: 'failed', tone: 'error', icon: X },
  reversed: { label: 'reversed', tone: 'neutral', icon: Undo2 },
  applied: { label: 'applied', tone: 'success', icon: Check },
  returned: { label: 'returned', tone: 'neutral', icon: Undo2 },
};

export function getPaymentOutcome({ method, status, reversedAt }) {
  if (method === 'credit') return OUTCOMES[reversedAt ? 'returned' : 'applied'];
  return OUTCOMES[reversedAt ? 'reversed' : status];
}

/** Staff enter only the day of a payment, so only a card payment shows its time. */
export function formatPaymentDate({ method, createdAt, settledAt }) {
  return method === 'card'
    ? formatDateTime(settledAt ?? createdAt)
    : formatDate(settledAt, 'MMM d, yyyy');
}
