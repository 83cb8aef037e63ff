import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDuration } from '../../../lib/bookings';
import { formatTime } from '../../../lib/dates';
import { SLOTS_PER_HOUR } from '../../../lib/slots';
import BottomSheet from '../../ui/BottomSheet';
import Chip from '../../ui/Chip';
import ChipRow from '../../ui/ChipRow';
import Row from '../../ui/Row';

const FILTERS = [
  {
    name: 'startTime',
    label: 'Start',
    icon: Clock,
    listValues: listStartTimes,
    formatValue: time => time ?? 'Any time',
  },
  {
    name: 'slotCount',
    label: 'Length',
    icon: Timer,
    listValues: listSlotCounts,
    formatValue: count =>
      count ? formatDuration(count / SLOTS_PER_HOUR) : 'Any length',
  },
  {
    name: 'capacity',
    label: 'People',
    icon: Users,
    listValues: listCapacities,
    formatValue: capacity => (capacity ? `${capacity}+ people` : 'Any size'),
  },
];

function listStartTimes({ availability, now }) {
  return (availability?.slots ?? [])
    .filter(slot => Date.parse(slot.start) > now)
    .map(slot => formatTime(slot.start));
}

function listSlotCounts({ availability }) {
  const length = availability?.maxSlotCount ?? 0;
  return Array.from({ length }, (_, index) => index + 1);
}

function listCapacities({ rooms }) {
  const capacities = new Set(rooms.map(room => room.capacity));
  return [...capacities].sort((first, second) => first - second);
}

/** `searchData` and `filters` are the arguments of searchRooms. */
export default function RoomFilters({ searchData, filters, onChange }) {
  return (
    <ChipRow>
      {FILTERS.map(({ name, listValues, ...filterProps }) => (
        <RoomFilter
          key={name}
          {...filterProps}
          values={listValues(searchData)}
          selectedValue={filters[name]}
          onChange={value => onChange({ ...filters, [name]: value })}
        />
      ))}
    </ChipRow>
  );
}

function RoomFilter({
  label,
  icon,
  values,
  selectedValue,
  formatValue,
  onChange,
}) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <Chip
        aria-label={`${label}: ${formatValue(selectedValue)}`}
        title={formatValue(selectedValue)}
        icon={icon}
        isSelected={selectedValue !== null}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={label}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Row role="radiogroup" aria-label={label} wrap>
          {[null, ...values].map(value => (
            <Chip
              key={value}
              role="radio"
              aria-checked={value === selectedValue}
              title={formatValue(value)}
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
              style={styles.option}
            />
          ))}
        </Row>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Three columns, with their gaps.
  option: { minWidth: '31%', paddingHorizontal: 0 },
});
