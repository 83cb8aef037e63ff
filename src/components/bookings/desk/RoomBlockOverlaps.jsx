import { Fragment, useState } from 'react';
import { useRoomBlockPreview } from '../../../api/bookings/deskBookings';
import { useToday } from '../../../hooks/useCenterTime';
import { formatRelativeDay, formatTime, getDatePart } from '../../../lib/dates';
import RefreshError from '../../layout/RefreshError';
import Callout from '../../ui/Callout';
import Column from '../../ui/Column';
import Footnote from '../../ui/Footnote';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import DeskBookingActions from './DeskBookingActions';
import DeskBookingRow from './DeskBookingRow';
import RoomBlockRow from './RoomBlockRow';

/** The bookings and blocks in `blockRange`, each of which opens its actions. `blockRange` is null until it is valid. */
export default function RoomBlockOverlaps({ blockRange, form }) {
  const previewQuery = useRoomBlockPreview(blockRange, form);
  const preview = previewQuery.data;
  const [selectedBooking, setSelectedBooking] = useState(null);

  function renderRow(booking) {
    const handlePress = () => setSelectedBooking(booking);
    return booking.status === 'blocked' ? (
      <RoomBlockRow block={booking} onPress={handlePress} />
    ) : (
      <DeskBookingRow booking={booking} onPress={handlePress} />
    );
  }

  return (
    <>
      <RefreshError query={previewQuery} title="We couldn't check that time" />
      {preview?.runningBookings.map(booking => (
        <Column key={booking.id} gap="sm">
          <Callout
            tone="info"
            title={`${booking.room.name} will be blocked from ${formatTime(booking.end)}`}
            message="This booking runs until then."
          />
          <RowGroup>{renderRow(booking)}</RowGroup>
        </Column>
      ))}
      {preview?.conflictCount > 0 && (
        <ConflictList preview={preview} renderRow={renderRow} />
      )}
      {selectedBooking && (
        <DeskBookingActions
          booking={selectedBooking}
          onClose={() => setSelectedBooking(null)}
        />
      )}
    </>
  );
}

function ConflictList({ preview: { conflicts, conflictCount }, renderRow }) {
  const today = useToday();
  const dates = new Set(conflicts.map(booking => getDatePart(booking.start)));
  const unlistedCount = conflictCount - conflicts.length;
  return (
    <Column gap="sm">
      <Callout
        tone="warning"
        title="That time isn't free"
        message="Clear these first, or pick another time."
      />
      {[...dates].map(date => (
        <Fragment key={date}>
          <SectionLabel title={formatRelativeDay(date, today)} />
          <RowGroup>
            {conflicts
              .filter(booking => getDatePart(booking.start) === date)
              .map(booking => (
                <Fragment key={booking.id}>{renderRow(booking)}</Fragment>
              ))}
          </RowGroup>
        </Fragment>
      ))}
      {unlistedCount > 0 && <Footnote>And {unlistedCount} more</Footnote>}
    </Column>
  );
}
