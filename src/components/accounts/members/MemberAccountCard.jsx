import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useResendInvitation } from '../../../api/accounts/deskMembers';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDate, formatDayDistance } from '../../../lib/dates';
import ListRow from '../../ui/ListRow';
import { runMutation } from '../../ui/MutationButton';
import RowGroup from '../../ui/RowGroup';

export default function MemberAccountCard({ overview }) {
  const navigation = useNavigation();
  const today = useToday();
  const resendInvitation = useResendInvitation(overview.id);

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
          disabled={resendInvitation.isPending}
          requiresConnection
          onPress={() =>
            runMutation(
              resendInvitation,
              undefined,
              `Invitation sent to ${overview.email}`,
            )
          }
        />
      )}
    </RowGroup>
  );
}
