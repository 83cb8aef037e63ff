import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAvailability } from '../../../api/bookings/rooms';
import { countHours, getDatePart } from '../../../lib/dates';
import {
  SLOTS_PER_HOUR,
  buildRoomDay,
  findFreeSelection,
  getFirstVisibleIndex,
  getSelectedRange,
} from '../../../lib/slots';
import { useNow } from '../../../stores/clockStore';
import { spacing } from '../../../theme/metrics';
import QueryContent from '../../layout/QueryContent';
import Screen from '../../layout/Screen';
import Skeleton from '../../ui/Skeleton';
import ClosedDayState from '../ClosedDayState';
import DateStrip from '../DateStrip';
import { useClosedDays } from '../useClosedDays';
import { useSelectedDate } from '../useSelectedDate';
import AllowanceCaption from './AllowanceCaption';
import DayGrid from './DayGrid';
import SelectionFooter from './SelectionFooter';
import { useGridScroll } from './useGridScroll';

function buildInitialChoice(movedBooking, initialRange) {
  if (movedBooking) return { range: movedBooking };
  if (!initialRange) return null;
  const isOneSlot = countHours(initialRange) * SLOTS_PER_HOUR === 1;
  return { range: initialRange, stage: isOneSlot ? 'awaitingEnd' : 'complete' };
}

/**
 * A screen on which to select a range in a room; `onContinue` receives it. The times of `initialRange` or
 * `movedBooking` are selected at first, and the slots of `movedBooking` count as free.
 */
export default function RoomSchedule({
  roomId,
  initialDate,
  initialRange,
  movedBooking,
  showsAllowance = false,
  header,
  onContinue,
}) {
  const now = useNow();
  const gridScroll = useGridScroll();
  const { date, lastBookableDate, setDate } = useSelectedDate(initialDate);
  const [choice, setChoice] = useState(() =>
    buildInitialChoice(movedBooking, initialRange),
  );
  const { canBookOn } = useClosedDays();
  // A booking on a closed day can still be shortened.
  const showsGrid =
    canBookOn(date) ||
    (movedBooking && getDatePart(movedBooking.start) === date);
  const availabilityQuery = useAvailability(date);
  const availability = availabilityQuery.data;
  const roomDay =
    availability && buildRoomDay(availability, roomId, now, movedBooking);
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
            maxDate={lastBookableDate}
            onChange={setDate}
          />
        </>
      }
      footer={
        showsGrid && (
          <SelectionFooter
            range={range}
            stage={selection?.stage}
            onContinue={() => onContinue(range)}
          >
            {showsAllowance && (
              <AllowanceCaption
                roomRange={{ roomId, ...range }}
                movedBookingId={movedBooking?.id}
              />
            )}
          </SelectionFooter>
        )
      }
    >
      {showsGrid ? (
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
      ) : (
        <ClosedDayState date={date} onDateChange={setDate} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the scrolled grid apart from the date strip.
  grid: { marginTop: spacing.sm },
});
