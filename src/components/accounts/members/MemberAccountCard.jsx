import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {
  useResendInvitation,
  useRevokeMemberSessions,
} from '../../../api/accounts/deskMembers';
import { showErrorToast } from '../../../hooks/toasts';
import { useToday } from '../../../hooks/useCenterTime';
import { useHasPermission } from '../../../hooks/usePermissions';
import { useWrite } from '../../../hooks/useWrite';
import { formatDate, formatDayDistance } from '../../../lib/dates';
import SignOutEverywhereRow from '../../auth/SignOutEverywhereRow';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import { getStaffLevel } from '../staff/staffLevels';
import { useAccountRights } from '../staff/useAccountRights';

function describeLastDay({ lastDay, endDate }) {
  if (!lastDay) return 'Not set';
  const dayText = formatDate(lastDay, 'MMM d, yyyy');
  return lastDay === endDate ? dayText : `${dayText}, with the company`;
}

export default function MemberAccountCard({ overview }) {
  const navigation = useNavigation();
  const today = useToday();
  const isAdmin = useHasPermission('admin');
  const { canManage } = useAccountRights(overview);
  const resendInvitation = useResendInvitation(overview.id);
  const revokeSessions = useRevokeMemberSessions(overview.id);
  const { startWrite, isPending } = useWrite();
  const invitationWrite = {
    title: 'Resend invitation',
    send: resendInvitation.mutateAsync,
    successMessage: `Invitation sent to ${overview.email}`,
    onError: showErrorToast,
  };

  function buildLinkProps(routeName) {
    return {
      requiresConnection: true,
      onPress: () => navigation.navigate(routeName, { memberId: overview.id }),
    };
  }

  return (
    <RowGroup>
      <ListRow
        icon={Pencil}
        title="Edit details"
        subtitle={`Joined ${formatDate(overview.createdAt, 'MMM d, yyyy')}`}
        {...buildLinkProps('EditMember')}
      />
      <ListRow
        icon={Layers}
        title={canManage ? 'Change plan' : 'Plan'}
        subtitle={overview.planName ?? 'No plan'}
        {...(canManage && buildLinkProps('ChangePlan'))}
      />
      <ListRow
        icon={CalendarOff}
        title="Last day"
        subtitle={describeLastDay(overview)}
        {...(canManage && buildLinkProps('MemberEndDate'))}
      />
      {isAdmin && (
        <ListRow
          icon={ShieldCheck}
          title="Staff rights"
          subtitle={getStaffLevel(overview).label}
          {...buildLinkProps('StaffRights')}
        />
      )}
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
      {overview.active && canManage && (
        <SignOutEverywhereRow
          mutation={revokeSessions}
          message={`${overview.name} is signed out on every phone, and can sign in again with a new code.`}
          successMessage={`${overview.name} is signed out`}
        />
      )}
    </RowGroup>
  );
}
