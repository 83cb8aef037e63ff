import { useState } from 'react';
import { useCancelMemberBooking } from '../../../api/bookings/deskBookings';
import CancelBookingDialog from '../CancelBookingDialog';
import DeskBookingRow from './DeskBookingRow';
import RoomBlockRow from './RoomBlockRow';
import UnblockRoomDialog from './UnblockRoomDialog';

/** Returns `renderRow` for a booking or a block, and the `dialogs` that those rows open. */
export function useDeskBookingRows() {
  const [bookingToCancel, setBookingToCancel] = useState(null);
  const [blockToRemove, setBlockToRemove] = useState(null);
  const cancelBooking = useCancelMemberBooking();

  function renderRow(booking) {
    return booking.status === 'blocked' ? (
      <RoomBlockRow
        block={booking}
        onRemove={() => setBlockToRemove(booking)}
      />
    ) : (
      <DeskBookingRow
        booking={booking}
        onCancel={() => setBookingToCancel(booking)}
      />
    );
  }

  const dialogs = (
    <>
      {bookingToCancel && (
        <CancelBookingDialog
          booking={bookingToCancel}
          cancelBooking={cancelBooking}
          member={bookingToCancel.member}
          onClose={() => setBookingToCancel(null)}
        />
      )}
      {blockToRemove && (
        <UnblockRoomDialog
          block={blockToRemove}
          onClose={() => setBlockToRemove(null)}
        />
      )}
    </>
  );
  return { renderRow, dialogs };
}
