import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Calendar from 'react-native-calendars/src/calendar';
import { useToday } from '../../hooks/useCenterTime';
import { useTheme } from '../../theme';
import { buildCalendarTheme } from '../../theme/libraryThemes';
import BottomSheet from './BottomSheet';
import Card from './Card';
import Icon from './Icon';

function renderArrow(direction) {
  return (
    <Icon
      icon={direction === 'left' ? ChevronLeft : ChevronRight}
      color="primary"
    />
  );
}

/** All dates are `YYYY-MM-DD`. Choosing one calls `onChange`, then `onClose`. */
export default function CalendarSheet({
  title,
  visible,
  date,
  minDate,
  maxDate,
  onChange,
  onClose,
}) {
  const theme = useTheme();
  const today = useToday();

  function handleDayPress({ dateString }) {
    onChange(dateString);
    onClose();
  }

  return (
    <BottomSheet title={title} visible={visible} onClose={onClose}>
      <Card>
        <Calendar
          // The calendar reads its theme only on mount.
          key={theme.colorScheme}
          theme={buildCalendarTheme(theme)}
          initialDate={date ?? minDate ?? today}
          markedDates={{ [date]: { selected: true } }}
          minDate={minDate}
          maxDate={maxDate}
          firstDay={1}
          hideExtraDays
          disableAllTouchEventsForDisabledDays
          renderArrow={renderArrow}
          onDayPress={handleDayPress}
        />
      </Card>
    </BottomSheet>
  );
}
