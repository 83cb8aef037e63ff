import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  formatDate,
  formatPeriodDates,
  getMonthPeriod,
  shiftMonth,
} from '../../lib/dates';
import Column from './Column';
import Footnote from './Footnote';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** Shows a month's dates between two arrows. Months are `YYYY-MM`; `minMonth` is optional. */
export default function MonthStepper({
  month,
  minMonth,
  maxMonth,
  caption,
  onChange,
}) {
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label="Previous month"
        raised
        disabled={month === minMonth}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Column fill aria-live="polite">
        <Text variant="rowTitle" align="center">
          {formatPeriodDates(getMonthPeriod(month))},{' '}
          {formatDate(month, 'yyyy')}
        </Text>
        {caption && <Footnote>{caption}</Footnote>}
      </Column>
      <IconButton
        icon={ChevronRight}
        label="Next month"
        raised
        disabled={month === maxMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}
