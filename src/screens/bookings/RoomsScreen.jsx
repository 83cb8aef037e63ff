import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { useAvailability, useRooms } from '../../api/bookings/rooms';
import ClosedDayState from '../../components/bookings/ClosedDayState';
import DateStrip from '../../components/bookings/DateStrip';
import NoMatchingRooms from '../../components/bookings/search/NoMatchingRooms';
import RoomCard from '../../components/bookings/search/RoomCard';
import RoomFilters from '../../components/bookings/search/RoomFilters';
import { useClosedDays } from '../../components/bookings/useClosedDays';
import { useSelectedDate } from '../../components/bookings/useSelectedDate';
import QueryList from '../../components/layout/QueryList';
import RefreshError from '../../components/layout/RefreshError';
import TabScreen from '../../components/layout/TabScreen';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Skeleton from '../../components/ui/Skeleton';
import { NO_FILTERS, searchRooms } from '../../lib/roomSearch';
import { formatCount } from '../../lib/text';
import { useNow } from '../../stores/clockStore';
import { sizes } from '../../theme/metrics';

const CARD_HEIGHT = sizes.cardPhoto + sizes.thumbnail;

function describeMissingTimes({ data, isError, isPaused }) {
  if (data) return 'No free times on this day';
  if (isPaused) return 'Free times need a connection';
  return isError ? "Free times didn't load" : 'Checking free times…';
}

export default function RoomsScreen({ navigation }) {
  const now = useNow();
  const { date, lastBookableDate, setDate } = useSelectedDate();
  const [filters, setFilters] = useState(NO_FILTERS);
  const isDateBookable = useClosedDays().canBookOn(date);
  const roomsQuery = useRooms();
  const availabilityQuery = useAvailability(date);
  const availability = availabilityQuery.data;
  const rooms = roomsQuery.data?.items ?? [];
  const searchData = { rooms, availability, now };
  const results = searchRooms(searchData, filters);

  return (
    <TabScreen
      title="Book a room"
      action={
        <Button
          title="My bookings"
          variant="tonal"
          compact
          onPress={() => navigation.navigate('MyBookings')}
        />
      }
      header={
        <>
          <DateStrip
            date={date}
            maxDate={lastBookableDate}
            onChange={setDate}
          />
          {isDateBookable && rooms.length > 0 && (
            <RoomFilters
              searchData={searchData}
              filters={filters}
              onChange={setFilters}
            />
          )}
          {isDateBookable && roomsQuery.isSuccess && (
            <RefreshError
              query={availabilityQuery}
              title="We couldn't load free times"
            />
          )}
        </>
      }
    >
      {isDateBookable ? (
        <QueryList
          query={roomsQuery}
          items={results}
          getItemKey={({ room }) => room.id}
          separateCards
          getSectionTitle={() =>
            `Available times · ${formatCount(results.length, 'room')}`
          }
          renderItem={({ room, freeRanges }) => (
            <RoomCard
              room={room}
              freeRanges={freeRanges}
              emptyText={describeMissingTimes(availabilityQuery)}
              onOpen={range =>
                navigation.navigate('RoomDay', { roomId: room.id, date, range })
              }
            />
          )}
          emptyState={
            rooms.length > 0 ? (
              <NoMatchingRooms
                searchData={searchData}
                filters={filters}
                onClear={() => setFilters(NO_FILTERS)}
              />
            ) : (
              <EmptyState
                icon={DoorOpen}
                title="No rooms yet"
                message="Rooms appear here once reception adds them."
              />
            )
          }
          skeleton={
            <Skeleton blockHeights={[CARD_HEIGHT, CARD_HEIGHT, CARD_HEIGHT]} />
          }
        />
      ) : (
        <ClosedDayState date={date} onDateChange={setDate} />
      )}
    </TabScreen>
  );
}
