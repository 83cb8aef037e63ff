import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useToday } from '../../hooks/useCenterTime';
import { countDaysBetween, formatDate, shiftDate } from '../../lib/dates';
import { createStyleHook } from '../../theme';
import { READABLE_COLUMN, radii, sizes, spacing } from '../../theme/metrics';
import CalendarSheet from '../ui/CalendarSheet';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { useClosedDays } from './useClosedDays';

/** Returns how many day tiles fit beside the calendar button. */
function useDayCount() {
  const width = Math.min(useWindowDimensions().width, READABLE_COLUMN.maxWidth);
  return (
    Math.floor(
      (width - 2 * spacing.gutter + spacing.label) /
        (sizes.touchTarget + spacing.label),
    ) - 1
  );
}

/** Shows the page of days, counted from today, that contains `date`. */
export default function DateStrip({
  date,
  maxDate,
  allowsPast = false,
  onChange,
}) {
  const styles = useStyles();
  const today = useToday();
  const { isClosedOn } = useClosedDays();
  const dayCount = useDayCount();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const firstDayOffset =
    Math.floor(countDaysBetween(today, date) / dayCount) * dayCount;
  const days = Array.from({ length: dayCount }, (_, index) =>
    shiftDate(today, firstDayOffset + index),
  );

  return (
    <Row gap="label" align="stretch">
      {days.map(day => (
        <DayTile
          key={day}
          day={day}
          isSelected={day === date}
          isClosed={isClosedOn(day)}
          disabled={day > maxDate}
          onPress={() => onChange(day)}
        />
      ))}
      <Touchable
        aria-label="Choose a date"
        onPress={() => setIsCalendarOpen(true)}
        style={[styles.tile, styles.calendarTile]}
      >
        <Icon icon={Calendar} color="primary" />
        <Text variant="micro" color="primary" compact>
          {formatDate(date, 'MMM')}
        </Text>
      </Touchable>
      <CalendarSheet
        title="Choose a date"
        visible={isCalendarOpen}
        date={date}
        minDate={allowsPast ? undefined : today}
        maxDate={maxDate}
        isClosedOn={isClosedOn}
        onChange={onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </Row>
  );
}

function DayTile({ day, isSelected, isClosed, ...props }) {
  const styles = useStyles();
  const dayName = formatDate(day, 'EEEE, MMMM d');
  const dayNumber = formatDate(day, 'd');
  const numberColor = isClosed ? 'textMuted' : 'text';
  const captionColor = isSelected ? 'onPrimary' : 'textMuted';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isClosed ? `${dayName}, closed` : dayName}
      style={[
        styles.tile,
        isClosed && styles.closedTile,
        isSelected && styles.selectedTile,
      ]}
      {...props}
    >
      <Text variant="micro" color={captionColor} compact>
        {formatDate(day, dayNumber === '1' ? 'MMM' : 'EEE')}
      </Text>
      <Text
        variant="heading"
        color={isSelected ? 'onPrimary' : numberColor}
        compact
        style={isClosed && styles.closedNumber}
      >
        {dayNumber}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.label,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  closedTile: { backgroundColor: colors.surfaceMuted, boxShadow: 'none' },
  closedNumber: { textDecorationLine: 'line-through' },
  selectedTile: { backgroundColor: colors.primary },
  calendarTile: { backgroundColor: colors.primaryContainer },
}));
