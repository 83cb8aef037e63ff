import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import {
  useResendInvitation,
  useRevokeMemberSessions,
} from '../../../api/accounts/deskMembers';
import { showErrorToast } from '../../../hooks/toasts';
import { useToday } from '../../../hooks/useCenterTime';
import { useWrite } from '../../../hooks/useWrite';
import { formatDate, formatDayDistance } from '../../../lib/dates';
import SignOutEverywhereRow from '../../auth/SignOutEverywhereRow';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';

export default function MemberAccountCard({ overview }) {
  const navigation = useNavigation();
  const today = useToday();
  const resendInvitation = useResendInvitation(overview.id);
  const revokeSessions = useRevokeMemberSessions(overview.id);
  const { startWrite, isPending } = useWrite();
  const invitationWrite = {
    title: 'Resend invitation',
    send: resendInvitation.mutateAsync,
    successMessage: `Invitation sent to ${overview.email}`,
    onError: showErrorToast,
  };

  return (
    <RowGroup>
      <ListRow
        icon={Pencil}
        title="Edit details"
        subtitle={`Joined ${formatDate(overview.createdAt, 'MMM d, yyyy')}`}
        requiresConnection
        onPress={() =>
          navigation.navigate('EditMember', { memberId: overview.id })
        }
      />
      <ListRow
        icon={Layers}
        title="Change plan"
        subtitle={overview.planName ?? 'No plan'}
        requiresConnection
        onPress={() =>
          navigation.navigate('ChangePlan', { memberId: overview.id })
        }
      />
      <ListRow
        icon={CalendarOff}
        title="Last day"
        subtitle={
          overview.endDate
            ? formatDate(overview.endDate, 'MMM d, yyyy')
            : 'Not set'
        }
        requiresConnection
        onPress={() =>
          navigation.navigate('MemberEndDate', { memberId: overview.id })
        }
      />
      {overview.active && (
        <ListRow
          icon={Send}
          title="Resend invitation"
          subtitle={
            overview.lastSignedInAt
              ? `Signed in ${formatDayDistance(overview.lastSignedInAt, today)}`
              : "Hasn't signed in yet"
          }
          trailing={null}
          disabled={isPending}
          requiresConnection
          onPress={() => startWrite(invitationWrite)}
        />
      )}
      {overview.active && (
        <SignOutEverywhereRow
          mutation={revokeSessions}
          message={`${overview.name} is signed out on every phone, and can sign in again with a new code.`}
          successMessage={`${overview.name} is signed out`}
        />
      )}
    </RowGroup>
  );
}
