import { useToday } from '../../../hooks/useCenterTime';
import { countHours, formatDayAndTimeRange } from '../../../lib/dates';
import Button from '../../ui/Button';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

/** `children` follow the text of a selected `range`. `stage` is that of its selection. */
export default function SelectionFooter({
  range,
  stage,
  onContinue,
  children,
}) {
  const today = useToday();
  return (
    <Row gap="md">
      <Column fill aria-live="polite">
        <Text variant="rowTitle">
          {range
            ? formatDayAndTimeRange(range, today)
            : 'Tap a start and an end'}
        </Text>
        {stage === 'truncated' && (
          <Caption color="warning" weight="semibold">
            {countHours(range)} hours is the longest booking
          </Caption>
        )}
        {range ? children : <Caption>Or hold a slot and drag</Caption>}
      </Column>
      <Button title="Continue" disabled={!range} onPress={onContinue} />
    </Row>
  );
}
