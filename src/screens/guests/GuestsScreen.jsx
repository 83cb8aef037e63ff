import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useCancelGuest, useGuests } from '../../api/guests/guests';
import GuestRow from '../../components/guests/GuestRow';
import QueryList from '../../components/layout/QueryList';
import Screen from '../../components/layout/Screen';
import ActionMenu from '../../components/ui/ActionMenu';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import MutationDialog from '../../components/ui/MutationDialog';
import PeriodControl from '../../components/ui/PeriodControl';
import { useToday } from '../../hooks/useCenterTime';
import { formatDate, formatRelativeDay, formatTime } from '../../lib/dates';

export default function GuestsScreen({ navigation }) {
  const today = useToday();
  const [period, setPeriod] = useState('upcoming');
  const [guestToCancel, setGuestToCancel] = useState(null);
  const guestsQuery = useGuests(period);

  return (
    <Screen
      header={<PeriodControl value={period} onChange={setPeriod} />}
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
        itemNames={['guest']}
        getSectionTitle={guest => formatRelativeDay(guest.expectedAt, today)}
        renderItem={guest => (
          <GuestRow
            guest={guest}
            leading={<Avatar member={guest} />}
            action={
              <GuestMenu
                guest={guest}
                onCancel={() => setGuestToCancel(guest)}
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

function GuestMenu({ guest, onCancel }) {
  const cancelAction = {
    title: 'Cancel this visit',
    icon: UserX,
    tone: 'error',
    onPress: onCancel,
  };
  return (
    <ActionMenu key={guest.id} title={guest.name} actions={[cancelAction]} />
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
