import Ticket from 'lucide-react-native/icons/ticket';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState } from 'react';
import { useDeskGuests } from '../../../api/guests/deskGuests';
import DateStrip from '../../../components/bookings/DateStrip';
import DeskGuestRow from '../../../components/guests/DeskGuestRow';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import Button from '../../../components/ui/Button';
import Caption from '../../../components/ui/Caption';
import EmptyState from '../../../components/ui/EmptyState';
import { useToday } from '../../../hooks/useCenterTime';
import { formatRelativeDay } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';

export default function DeskGuestsScreen({ navigation }) {
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(null);
  const date = selectedDate ?? today;
  const guestsQuery = useDeskGuests(date);
  return (
    <Screen
      header={<DateStrip date={date} allowsPast onChange={setSelectedDate} />}
      footer={
        date === today && (
          <Button
            title="Add a walk-in"
            icon={UserRoundCheck}
            requiresConnection
            onPress={() => navigation.navigate('WalkIn')}
          />
        )
      }
    >
      <QueryList
        // Another day starts at the top.
        key={date}
        query={guestsQuery}
        getSectionTitle={() =>
          `${formatRelativeDay(date, today)} · ${formatCount(guestsQuery.data.guestCount, 'guest')}`
        }
        renderItem={guest => (
          <DeskGuestRow guest={guest}>
            <Caption numberOfLines={1}>{guest.member.company}</Caption>
          </DeskGuestRow>
        )}
        emptyState={
          <EmptyState
            icon={Ticket}
            title={date === today ? 'No guests today' : 'No guests that day'}
            message="Guests show up here as soon as a member announces them."
          />
        }
      />
    </Screen>
  );
}
