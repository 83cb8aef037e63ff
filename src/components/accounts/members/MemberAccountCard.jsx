import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useResendInvitation } from '../../../api/accounts/deskMembers';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDate, formatDayDistance } from '../../../lib/dates';
import IconTile from '../../ui/IconTile';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import { showErrorToast, showSuccessToast } from '../../ui/Toast';

export default function MemberAccountCard({ overview }) {
  const navigation = useNavigation();
  const today = useToday();
  const resendInvitation = useResendInvitation(overview.id);

  function sendInvitation() {
    resendInvitation.mutate(undefined, {
      onSuccess: () => showSuccessToast(`Invitation sent to ${overview.email}`),
      onError: showErrorToast,
    });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Pencil} />}
        title="Edit details"
        subtitle={`Joined ${formatDate(overview.createdAt, 'MMM d, yyyy')}`}
        requiresConnection
        onPress={() => navigation.navigate('EditMember', { member: overview })}
      />
      <ListRow
        leading={<IconTile icon={Layers} />}
        title="Change plan"
        subtitle={overview.planName ?? 'No plan'}
        requiresConnection
        onPress={() => navigation.navigate('ChangePlan', { member: overview })}
      />
      {overview.active && (
        <ListRow
          leading={<IconTile icon={Send} />}
          title="Resend invitation"
          subtitle={
            overview.lastSignedInAt
              ? `Signed in ${formatDayDistance(overview.lastSignedInAt, today)}`
              : "Hasn't signed in yet"
          }
          trailing={null}
          disabled={resendInvitation.isPending}
          requiresConnection
          onPress={sendInvitation}
        />
      )}
    </RowGroup>
  );
}
