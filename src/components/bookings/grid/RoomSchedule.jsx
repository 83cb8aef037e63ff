import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAvailability } from '../../../api/bookings/rooms';
import { useUsage } from '../../../api/usage/usage';
import { formatMonthName, getMonthPart } from '../../../lib/dates';
import {
  buildRoomDay,
  findFreeSelection,
  getFirstVisibleIndex,
  getSelectedRange,
} from '../../../lib/slots';
import { useNow } from '../../../stores/clockStore';
import { spacing } from '../../../theme/metrics';
import QueryContent from '../../layout/QueryContent';
import Screen from '../../layout/Screen';
import Caption from '../../ui/Caption';
import Skeleton from '../../ui/Skeleton';
import DateStrip from '../DateStrip';
import { useSelectedDate } from '../useSelectedDate';
import DayGrid from './DayGrid';
import SelectionFooter from './SelectionFooter';
import { useGridScroll } from './useGridScroll';

/**
 * A screen on which to select a range in a room; `onContinue` receives it. The slots of `movedBooking`
 * count as free, and its times are selected at first.
 */
export default function RoomSchedule({
  roomId,
  initialDate,
  movedBooking,
  showsAllowance = false,
  header,
  onContinue,
}) {
  const now = useNow();
  const gridScroll = useGridScroll();
  const [date, setDate] = useSelectedDate(initialDate);
  const [choice, setChoice] = useState(movedBooking && { range: movedBooking });
  const availabilityQuery = useAvailability(date);
  const availability = availabilityQuery.data;
  const roomDay =
    availability && buildRoomDay(availability, roomId, now, movedBooking?.id);
  const freeSelection =
    roomDay && choice ? findFreeSelection(roomDay, choice.range) : null;
  const selection = freeSelection && { ...freeSelection, stage: choice.stage };
  const range = selection && getSelectedRange(roomDay, selection);

  function changeSelection(nextSelection) {
    setChoice(
      nextSelection && {
        range: getSelectedRange(roomDay, nextSelection),
        stage: nextSelection.stage,
      },
    );
  }

  function scrollToFirstSlot({ nativeEvent }) {
    gridScroll.initializeScroll(
      nativeEvent.layout,
      getFirstVisibleIndex(roomDay, selection),
    );
  }

  return (
    <Screen
      header={
        <>
          {header}
          <DateStrip
            date={date}
            maxDate={availability?.lastBookableDate}
            onChange={setDate}
          />
        </>
      }
      footer={
        <SelectionFooter
          range={range}
          stage={selection?.stage}
          onContinue={() => onContinue(range)}
        >
          {showsAllowance && <AllowanceCaption date={date} />}
        </SelectionFooter>
      }
    >
      <QueryContent
        {...gridScroll.scrollProps}
        style={styles.grid}
        query={availabilityQuery}
        skeleton={<Skeleton rowCount={8} />}
      >
        {() => (
          <DayGrid
            key={date}
            roomDay={roomDay}
            selection={selection}
            gridScroll={gridScroll}
            onChange={changeSelection}
            onComplete={finalSelection =>
              onContinue(getSelectedRange(roomDay, finalSelection))
            }
            onLayout={scrollToFirstSlot}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

/** The signed-in member's remaining room hours in the month of `date`. */
function AllowanceCaption({ date }) {
  const usage = useUsage(getMonthPart(date)).data;
  if (!usage?.planName) return null;
  const roomHours = usage.services.find(
    service => service.serviceCode === 'room_hours',
  );
  return (
    <Caption>
      {`${roomHours.remaining} h left in ${formatMonthName(date)}`}
    </Caption>
  );
}

const styles = StyleSheet.create({
  // Keeps the scrolled grid apart from the date strip.
  grid: { marginTop: spacing.sm },
});
