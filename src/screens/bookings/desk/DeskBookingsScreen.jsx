import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRoomBoard } from '../../../api/bookings/deskBookings';
import RoomBoard from '../../../components/bookings/board/RoomBoard';
import DateStrip from '../../../components/bookings/DateStrip';
import DeskBookingActions from '../../../components/bookings/desk/DeskBookingActions';
import NewDeskBookingButton from '../../../components/bookings/desk/NewDeskBookingButton';
import { useClosedDays } from '../../../components/bookings/useClosedDays';
import HeaderAction from '../../../components/layout/HeaderAction';
import QueryContent from '../../../components/layout/QueryContent';
import RefreshError from '../../../components/layout/RefreshError';
import Screen from '../../../components/layout/Screen';
import Button from '../../../components/ui/Button';
import Callout from '../../../components/ui/Callout';
import Column from '../../../components/ui/Column';
import EmptyState from '../../../components/ui/EmptyState';
import Skeleton from '../../../components/ui/Skeleton';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDate } from '../../../lib/dates';
import { sizes, spacing } from '../../../theme/metrics';

export default function DeskBookingsScreen({ navigation, route }) {
  const today = useToday();
  const { isClosedOn } = useClosedDays();
  const [selectedDate, setSelectedDate] = useState(route.params?.date);
  const date = selectedDate ?? today;
  const [selectedBooking, setSelectedBooking] = useState(null);
  const boardQuery = useRoomBoard(date);
  const board = boardQuery.data;
  const hasNoRooms = board?.rooms.length === 0;
  const isPast = date < today;
  // Such a day stays selectable, because it can have blocks.
  const isTooFarAhead = date > board?.lastBookableDate;
  const bookableDate = isPast ? today : date;

  function getNotice() {
    if (isPast)
      return board.items.length === 0 && 'No room was booked on this day.';
    if (isTooFarAhead)
      return `Rooms can be booked until ${formatDate(board.lastBookableDate)}. You can already block a room on this day.`;
    return (
      isClosedOn(date) &&
      `Closed on ${formatDate(date, 'EEEE')}s. Only staff can book.`
    );
  }

  const notice = board && getNotice();
  return (
    <Screen
      header={<DateStrip date={date} allowsPast onChange={setSelectedDate} />}
      footer={
        !hasNoRooms && (
          <NewDeskBookingButton date={bookableDate} disabled={isTooFarAhead} />
        )
      }
    >
      {!hasNoRooms && (
        <HeaderAction>
          <Button
            title="Block a room"
            variant="text"
            compact
            requiresConnection
            onPress={() =>
              navigation.navigate('BlockRoom', { date: bookableDate })
            }
          />
        </HeaderAction>
      )}
      {board?.rooms.length > 0 ? (
        <Column fill gap="sm" style={styles.content}>
          <RefreshError query={boardQuery} />
          {notice && <Callout tone="info" message={notice} />}
          <RoomBoard
            key={date}
            board={board}
            isDayBookable={!isTooFarAhead}
            onRefresh={boardQuery.refetch}
            onBookingPress={setSelectedBooking}
          />
        </Column>
      ) : (
        <QueryContent
          query={boardQuery}
          skeleton={
            <Skeleton blockHeights={[sizes.slot, 2 * sizes.cardForm]} />
          }
        >
          {() => (
            <EmptyState
              icon={DoorOpen}
              title="No rooms to book"
              message="Add a room or make one active, and it shows up here."
              action={{
                title: 'Open Rooms',
                onPress: () => navigation.navigate('DeskRooms'),
              }}
            />
          )}
        </QueryContent>
      )}
      {selectedBooking && (
        <DeskBookingActions
          // A cancelled booking leaves the board before its dialog closes.
          booking={
            board?.items.find(({ id }) => id === selectedBooking.id) ??
            selectedBooking
          }
          onClose={() => setSelectedBooking(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
