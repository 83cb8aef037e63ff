import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useCancelGuest, useGuests } from '../../api/guests/guests';
import GuestRow from '../../components/guests/GuestRow';
import QueryList from '../../components/layout/QueryList';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import MutationDialog from '../../components/ui/MutationDialog';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { useToday } from '../../hooks/useCenterTime';
import { formatDate, formatRelativeDay, formatTime } from '../../lib/dates';

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export default function GuestsScreen({ navigation }) {
  const today = useToday();
  const [period, setPeriod] = useState('upcoming');
  const [guestToCancel, setGuestToCancel] = useState(null);
  const guestsQuery = useGuests(period);

  return (
    <Screen
      header={
        <SegmentedControl
          options={PERIODS}
          value={period}
          onChange={setPeriod}
        />
      }
      footer={
        <Button
          title="Announce a guest"
          icon={Plus}
          requiresConnection
          onPress={() => navigation.navigate('AnnounceGuest')}
        />
      }
    >
      <QueryList
        key={period}
        query={guestsQuery}
        getSectionTitle={guest => formatRelativeDay(guest.expectedAt, today)}
        renderItem={guest => (
          <GuestRow
            guest={guest}
            action={
              <Button
                title="Cancel"
                aria-label={`Cancel ${guest.name}`}
                variant="tonal"
                compact
                requiresConnection
                onPress={() => setGuestToCancel(guest)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={Ticket}
            title={`No ${period} guests`}
            message="Tell reception who's coming, so that they're expected at the desk."
          />
        }
      />
      {guestToCancel && (
        <CancelGuestDialog
          guest={guestToCancel}
          onClose={() => setGuestToCancel(null)}
        />
      )}
    </Screen>
  );
}

function CancelGuestDialog({ guest, onClose }) {
  const cancelGuest = useCancelGuest();

  return (
    <MutationDialog
      title="Cancel this visit?"
      message={`Reception will no longer expect ${guest.name} on ${formatDate(guest.expectedAt)} at ${formatTime(guest.expectedAt)}.`}
      mutation={cancelGuest}
      variables={guest.id}
      confirmTitle="Cancel visit"
      successMessage="Visit cancelled"
      closeTitle="Keep visit"
      onClose={onClose}
    />
  );
}
