import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import Calendar from 'react-native-calendars/src/calendar';
import { useToday } from '../../hooks/useCenterTime';
import { getMonthPart, listMonthDates } from '../../lib/dates';
import { useTheme } from '../../theme';
import { buildCalendarTheme } from '../../theme/libraryThemes';
import BottomSheet from './BottomSheet';
import Card from './Card';
import Icon from './Icon';

const CLOSED_MARKING = {
  inactive: true,
  accessibilityLabel: 'closed',
  customStyles: { text: { textDecorationLine: 'line-through' } },
};

function renderArrow(direction) {
  return (
    <Icon
      icon={direction === 'left' ? ChevronLeft : ChevronRight}
      color="primary"
    />
  );
}

/**
 * All dates are `YYYY-MM-DD`. Choosing one calls `onChange`, then `onClose`. A date for which
 * `isClosedOn` is true is struck through, and can still be chosen.
 */
export default function CalendarSheet({
  title,
  visible,
  onChange,
  onClose,
  ...calendarProps
}) {
  function handleDayPress({ dateString }) {
    onChange(dateString);
    onClose();
  }

  return (
    <BottomSheet title={title} visible={visible} onClose={onClose}>
      <Card>
        <MonthCalendar {...calendarProps} onDayPress={handleDayPress} />
      </Card>
    </BottomSheet>
  );
}

function MonthCalendar({ date, minDate, maxDate, isClosedOn, onDayPress }) {
  const theme = useTheme();
  const today = useToday();
  const initialDate = date ?? minDate ?? today;
  const [month, setMonth] = useState(getMonthPart(initialDate));
  const closedDates = isClosedOn
    ? listMonthDates(month).filter(isClosedOn)
    : [];
  const closedMarkings = Object.fromEntries(
    closedDates.map(closedDate => [closedDate, CLOSED_MARKING]),
  );
  return (
    <Calendar
      // The calendar reads its theme only on mount.
      key={theme.colorScheme}
      theme={buildCalendarTheme(theme)}
      current={`${month}-01`}
      markingType="custom"
      markedDates={{
        ...closedMarkings,
        [date]: { ...closedMarkings[date], selected: true },
      }}
      minDate={minDate}
      maxDate={maxDate}
      firstDay={1}
      hideExtraDays
      disableAllTouchEventsForDisabledDays
      renderArrow={renderArrow}
      onDayPress={onDayPress}
      onMonthChange={({ dateString }) => setMonth(getMonthPart(dateString))}
    />
  );
}
