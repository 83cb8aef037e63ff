import { formatDate } from '../../../lib/dates';
import Badge from '../../ui/Badge';

const BADGES_BY_STATUS = {
  unpaid: { label: 'Unpaid', tone: 'neutral' },
  overdue: { label: 'Overdue', tone: 'error' },
  paid: { label: 'Paid', tone: 'success' },
  void: { label: 'Void', tone: 'neutral' },
};

export default function InvoiceStatusBadge({ status, paidAt }) {
  const { label, tone } = BADGES_BY_STATUS[status];
  const hasDate = status === 'paid' && paidAt;
  return (
    <Badge
      label={hasDate ? `${label} ${formatDate(paidAt)}` : label}
      tone={tone}
    />
  );
}
