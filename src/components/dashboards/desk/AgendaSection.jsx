import { useNavigation } from '@react-navigation/native';
import { formatTime } from '../../../lib/dates';
import DeskGuestRow from '../../guests/DeskGuestRow';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import StartTime from '../../ui/StartTime';

export default function AgendaSection({ agenda }) {
  const entries = [
    ...agenda.guests.map(guest => ({ start: guest.expectedAt, guest })),
    ...agenda.bookings.map(booking => ({ start: booking.start, booking })),
  ].sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
  if (entries.length === 0) return null;
  return (
    <>
      <SectionLabel title="Next" />
      <RowGroup>
        {entries.map(({ guest, booking }) =>
          guest ? (
            <DeskGuestRow key={guest.id} guest={guest} />
          ) : (
            <BookingEntry key={booking.id} booking={booking} />
          ),
        )}
      </RowGroup>
    </>
  );
}

function BookingEntry({ booking: { room, member, start, end } }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<StartTime instant={start} />}
      title={`${room.name} until ${formatTime(end)}`}
      subtitle={`${member.name} · ${member.company}`}
      onPress={() => navigation.navigate('DeskBookings')}
    />
  );
}
