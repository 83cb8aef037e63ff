import { formatDate } from '../../../lib/dates';
import Badge from '../../ui/Badge';
import Pulse from '../../ui/Pulse';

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
    <Pulse isActive={status === 'paid'}>
      <Badge
        label={hasDate ? `${label} ${formatDate(paidAt)}` : label}
        tone={tone}
      />
    </Pulse>
  );
}
