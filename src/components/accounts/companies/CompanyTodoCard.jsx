import Check from 'lucide-react-native/icons/check';
import { useCenter } from '../../../api/dashboards/home';
import { formatMoney } from '../../../lib/money';
import Button from '../../ui/Button';
import DetailRow from '../../ui/DetailRow';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import CompanyAvatar from './CompanyAvatar';

function describeCause({ reason, memberName }) {
  const messagesByReason = {
    end_date_passed: `${memberName ?? 'The company'}'s last day has passed.`,
    plan_holder_deleted: 'Someone with a plan deleted their account.',
    no_billing_contact: 'It has no active billing contact.',
  };
  return messagesByReason[reason];
}

export default function CompanyTodoCard({ todo, onOpen, onComplete }) {
  const { currency } = useCenter();
  return (
    <RowGroup>
      <ListRow
        leading={<CompanyAvatar company={todo} />}
        title={todo.name}
        subtitle={todo.causes.map(describeCause).join('\n')}
        onPress={onOpen}
      />
      <DetailRow
        label="Balance due"
        value={formatMoney(todo.balance, currency)}
      />
      <DetailRow label="Credit" value={formatMoney(todo.credit, currency)} />
      <DetailRow
        label="Deposit held"
        value={formatMoney(todo.deposit, currency)}
      />
      <Button
        title="Mark done"
        aria-label={`Mark done: ${todo.name}`}
        variant="text"
        icon={Check}
        requiresConnection
        onPress={onComplete}
      />
    </RowGroup>
  );
}
