import { useState } from 'react';
import RoomSchedule from '../../components/bookings/grid/RoomSchedule';
import RoomSheet from '../../components/bookings/rooms/RoomSheet';
import PickerField from '../../components/ui/PickerField';
import { getDatePart } from '../../lib/dates';

export default function MoveBookingScreen({ navigation, route }) {
  const { booking } = route.params;
  const [room, setRoom] = useState(booking.room);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RoomSchedule
        room={room}
        initialDate={getDatePart(booking.start)}
        movedBooking={booking}
        showsAllowance
        header={
          <PickerField
            label="Room"
            title={room.name}
            onPress={() => setIsSheetOpen(true)}
          />
        }
        onContinue={range =>
          navigation.navigate('MoveConfirm', { booking, room, range })
        }
      />
      <RoomSheet
        visible={isSheetOpen}
        onSelect={setRoom}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
