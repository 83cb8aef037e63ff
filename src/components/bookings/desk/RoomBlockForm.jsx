import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useCreateRoomBlocks } from '../../../api/bookings/deskBookings';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useCenterTime';
import { formatTime } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import {
  buildRequiredChoice,
  buildRequiredText,
} from '../../../lib/validation';
import FormScreen from '../../layout/FormScreen';
import CellRow from '../../ui/CellRow';
import ChoiceField from '../../ui/ChoiceField';
import DateField from '../../ui/DateField';
import Footnote from '../../ui/Footnote';
import SelectField from '../../ui/SelectField';
import TextField from '../../ui/TextField';
import RoomBlockOverlaps from './RoomBlockOverlaps';

const ALL_ROOMS = { value: 'all', label: 'All rooms' };
const UNIT_OPTIONS = [
  { value: 'days', label: 'Whole days', icon: CalendarDays },
  { value: 'hours', label: 'Part of a day', icon: Clock },
];

const schema = z
  .object({
    roomId: buildRequiredChoice('Choose a room'),
    unit: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    startTime: z.string(),
    endTime: z.string(),
    reason: buildRequiredText('Enter a reason'),
  })
  .refine(hasOrderedTimes, {
    path: ['endTime'],
    message: 'Must be after the start',
  });

function hasOrderedTimes({ unit, startTime, endTime }) {
  return unit === 'days' || startTime < endTime;
}

function buildBlockRange({
  roomId,
  unit,
  startDate,
  endDate,
  startTime,
  endTime,
}) {
  return {
    roomId: roomId === ALL_ROOMS.value ? null : roomId,
    startDate,
    ...(unit === 'days'
      ? { endDate }
      : { endDate: startDate, startTime, endTime }),
  };
}

function buildTimeOption(instant) {
  return { value: formatTime(instant), label: formatTime(instant) };
}

export default function RoomBlockForm({ date, rooms, slots }) {
  const today = useToday();
  const createBlocks = useCreateRoomBlocks();
  const form = useApiForm({
    schema,
    defaultValues: {
      roomId: null,
      unit: 'days',
      startDate: date,
      endDate: date,
      startTime: formatTime(slots[0].start),
      endTime: formatTime(slots.at(-1).end),
      reason: '',
    },
    onSubmit: blockRooms,
  });
  const { control, setValue } = form;
  const values = useWatch({ control });
  const { roomId, unit, startDate, endDate } = values;
  const isRangeValid =
    roomId !== null && hasOrderedTimes(values) && startDate <= endDate;
  const roomOptions = rooms.map(room => ({ value: room.id, label: room.name }));

  useEffect(() => {
    if (endDate < startDate) setValue('endDate', startDate);
  }, [endDate, setValue, startDate]);

  async function blockRooms({ reason, ...range }) {
    const { items } = await createBlocks.mutateAsync({
      ...buildBlockRange(range),
      reason,
    });
    return `${formatCount(items.length, 'room')} blocked`;
  }

  return (
    <FormScreen
      form={form}
      submitTitle="Block this time"
      footer={<Footnote>A block uses nobody&apos;s allowance.</Footnote>}
    >
      <SelectField
        name="roomId"
        label="Room"
        placeholder="Choose a room"
        options={[ALL_ROOMS, ...roomOptions]}
      />
      <ChoiceField name="unit" label="Length" options={UNIT_OPTIONS} />
      {unit === 'days' ? (
        <>
          <DateField name="startDate" label="First day" minDate={today} />
          <DateField name="endDate" label="Last day" minDate={startDate} />
        </>
      ) : (
        <>
          <DateField name="startDate" label="Date" minDate={today} />
          <CellRow>
            <SelectField
              name="startTime"
              label="From"
              options={slots.map(slot => buildTimeOption(slot.start))}
            />
            <SelectField
              name="endTime"
              label="Until"
              options={slots.map(slot => buildTimeOption(slot.end))}
            />
          </CellRow>
        </>
      )}
      <RoomBlockOverlaps
        form={form}
        blockRange={isRangeValid ? buildBlockRange(values) : null}
      />
      <TextField
        name="reason"
        label="Reason"
        placeholder="Maintenance, holiday…"
        hint="Members see this on the room's calendar."
        returnKeyType="done"
      />
    </FormScreen>
  );
}
