import { useUsage } from '../../api/usage';
import { useToday } from '../../hooks/useCenterTime';
import {
  formatDayAndTimeRange,
  formatMonthName,
  getMonthPart,
} from '../../lib/dates';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function SelectionFooter({ date, range, onContinue }) {
  const today = useToday();
  const usage = useUsage(getMonthPart(date)).data;
  const roomHours =
    usage?.planName &&
    usage.services.find(service => service.serviceCode === 'room_hours');
  const allowanceText =
    roomHours && `${roomHours.remaining} h left in ${formatMonthName(date)}`;
  return (
    <Row gap="md">
      <Column fill aria-live="polite">
        <Text variant="rowTitle">
          {range
            ? formatDayAndTimeRange(range, today)
            : 'Tap a start and an end'}
        </Text>
        <Text variant="caption" color="textMuted">
          {range ? allowanceText : 'Or hold a slot and drag'}
        </Text>
      </Column>
      <Button title="Continue" disabled={!range} onPress={onContinue} />
    </Row>
  );
}
