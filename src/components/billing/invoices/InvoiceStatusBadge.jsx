import Badge from '../../ui/Badge';

const BADGES_BY_STATUS = {
  unpaid: { label: 'Unpaid', tone: 'neutral' },
  overdue: { label: 'Overdue', tone: 'error' },
  paid: { label: 'Paid', tone: 'success' },
  void: { label: 'Void', tone: 'neutral' },
};

export default function InvoiceStatusBadge({ status }) {
  return <Badge {...BADGES_BY_STATUS[status]} />;
}
