import Ticket from 'lucide-react-native/icons/ticket';
import { useCheckInGuest, useDeskGuests } from '../../../api/guests/deskGuests';
import GuestRow from '../../../components/guests/GuestRow';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/ui/EmptyState';
import MutationButton from '../../../components/ui/MutationButton';
import Text from '../../../components/ui/Text';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDate } from '../../../lib/dates';

export default function DeskGuestsScreen() {
  const guestsQuery = useDeskGuests(useToday());
  return (
    <Screen>
      <QueryList
        query={guestsQuery}
        getSectionTitle={guest => formatDate(guest.expectedAt, 'EEEE, MMM d')}
        renderItem={guest => <DeskGuestRow guest={guest} />}
        emptyState={
          <EmptyState
            icon={Ticket}
            title="No guests today"
            message="Guests show up here as soon as a member announces them."
          />
        }
      />
    </Screen>
  );
}

function DeskGuestRow({ guest }) {
  const checkInGuest = useCheckInGuest();
  return (
    <GuestRow
      guest={guest}
      // Three lines and a button leave no room for an icon at 320 points.
      leading={null}
      action={
        <MutationButton
          title="Check in"
          aria-label={`Check in ${guest.name}`}
          variant="tonal"
          compact
          mutation={checkInGuest}
          variables={guest.id}
          successMessage={`${guest.name} is checked in`}
        />
      }
    >
      <Text variant="caption">Visiting {guest.member.name}</Text>
    </GuestRow>
  );
}
