import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatTime } from '../../../lib/dates';
import CheckInButton from '../../guests/CheckInButton';
import PassPrice from '../../guests/PassPrice';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import Text from '../../ui/Text';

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
            <GuestEntry key={guest.id} guest={guest} />
          ) : (
            <BookingEntry key={booking.id} booking={booking} />
          ),
        )}
      </RowGroup>
    </>
  );
}

function GuestEntry({ guest }) {
  return (
    <ListRow
      leading={<StartTime instant={guest.expectedAt} />}
      title={guest.name}
      subtitle={`Visiting ${guest.member.name}`}
      trailing={<CheckInButton guest={guest} />}
    >
      <PassPrice amount={guest.overageAmount} />
    </ListRow>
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

function StartTime({ instant }) {
  return (
    <Text variant="label" weight="bold" color="primary" style={styles.time}>
      {formatTime(instant)}
    </Text>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
