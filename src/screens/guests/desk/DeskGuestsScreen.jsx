import Ticket from 'lucide-react-native/icons/ticket';
import { useDeskGuests } from '../../../api/guests/deskGuests';
import DeskGuestRow from '../../../components/guests/DeskGuestRow';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/ui/EmptyState';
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
