import { useState } from 'react';
import { useAvailability } from '../../api/rooms';
import DateStrip from '../../components/booking/DateStrip';
import DayGrid from '../../components/booking/DayGrid';
import SelectionFooter from '../../components/booking/SelectionFooter';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Skeleton from '../../components/ui/Skeleton';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import {
  buildRoomDay,
  getSelectedRange,
  isSelectionFree,
} from '../../lib/slots';
import { useNow } from '../../stores/clockStore';

export default function RoomDayScreen({ navigation, route }) {
  const { room, date, title } = route.params;
  const now = useNow();
  const availabilityQuery = useAvailability(date);
  const [chosenSelection, setChosenSelection] = useState(null);
  const roomDay =
    availabilityQuery.data &&
    buildRoomDay(availabilityQuery.data, room.id, now);
  // Another member can take a selected slot, and its time can pass.
  const selection =
    roomDay && chosenSelection && isSelectionFree(roomDay, chosenSelection)
      ? chosenSelection
      : null;
  useScreenTitle(room.name);

  function changeDate(nextDate) {
    setChosenSelection(null);
    navigation.setParams({ date: nextDate });
  }

  function openConfirmation(finalSelection) {
    navigation.navigate('BookingConfirm', {
      room,
      title,
      range: getSelectedRange(roomDay, finalSelection),
    });
  }

  return (
    <Screen
      header={
        <DateStrip
          date={date}
          maxDate={availabilityQuery.data?.lastBookableDate}
          onChange={changeDate}
        />
      }
      footer={
        <SelectionFooter
          date={date}
          range={selection && getSelectedRange(roomDay, selection)}
          onContinue={() => openConfirmation(selection)}
        />
      }
    >
      <QueryContent
        query={availabilityQuery}
        skeleton={<Skeleton rowCount={8} />}
      >
        {() => (
          <DayGrid
            roomDay={roomDay}
            selection={selection}
            onChange={setChosenSelection}
            onComplete={openConfirmation}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
