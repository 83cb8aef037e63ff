import { useUsage } from '../../../api/usage/usage';
import { formatMonthName, getMonthPart } from '../../../lib/dates';
import Text from '../../ui/Text';

/** The signed-in member's remaining room hours in the month of `date`. */
export default function AllowanceCaption({ date }) {
  const usage = useUsage(getMonthPart(date)).data;
  if (!usage?.planName) return null;
  const roomHours = usage.services.find(
    service => service.serviceCode === 'room_hours',
  );
  return (
    <Text variant="caption" color="textMuted">
      {`${roomHours.remaining} h left in ${formatMonthName(date)}`}
    </Text>
  );
}
