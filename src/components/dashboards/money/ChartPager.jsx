import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCurrentMonth } from '../../../hooks/useCenterTime';
import { formatDate, shiftMonth } from '../../../lib/dates';
import Caption from '../../ui/Caption';
import IconButton from '../../ui/IconButton';
import Row from '../../ui/Row';

/** Moves the chart by its own number of months. `onChange` gets the new last month. */
export default function ChartPager({ overview, onChange }) {
  const { months, hasEarlierMonths } = overview;
  const currentMonth = useCurrentMonth();
  const lastMonth = months.at(-1).month;
  const nextLastMonth = shiftMonth(lastMonth, months.length);
  const hasLaterMonths = lastMonth < currentMonth;
  if (!hasEarlierMonths && !hasLaterMonths) return null;
  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label="Earlier months"
        disabled={!hasEarlierMonths}
        requiresConnection
        isAction={false}
        onPress={() => onChange(shiftMonth(lastMonth, -months.length))}
      />
      <Caption aria-live="polite">
        {formatDate(months[0].month, 'MMM yyyy')} –{' '}
        {formatDate(lastMonth, 'MMM yyyy')}
      </Caption>
      <IconButton
        icon={ChevronRight}
        label="Later months"
        disabled={!hasLaterMonths}
        onPress={() =>
          onChange(nextLastMonth < currentMonth ? nextLastMonth : currentMonth)
        }
      />
    </Row>
  );
}
