import { useNavigation } from '@react-navigation/native';
import {
  useDeleteMailNotice,
  useUndoMailCollection,
} from '../../../api/inbox/deskMailNotices';
import Button from '../../ui/Button';
import ConfirmButton from '../../ui/ConfirmButton';
import MutationButton from '../../ui/MutationButton';
import MarkCollectedButton from './MarkCollectedButton';

export default function DeskMailCorrections({ notice }) {
  const navigation = useNavigation();
  const undoCollection = useUndoMailCollection();
  const deleteNotice = useDeleteMailNotice();
  return (
    <>
      {notice.requestedAction && (
        <MarkCollectedButton notice={notice} variant="outline" compact />
      )}
      {notice.status === 'collected' && (
        <MutationButton
          title="Mark as still waiting"
          variant="outline"
          compact
          mutation={undoCollection}
          variables={notice.id}
          successMessage="Marked as waiting"
        />
      )}
      {notice.status === 'forwarded' && (
        <Button
          title={`${notice.trackingNumber ? 'Edit' : 'Add'} tracking number`}
          variant="outline"
          compact
          requiresConnection
          onPress={() =>
            navigation.navigate('EditTrackingNumber', { noticeId: notice.id })
          }
        />
      )}
      <Button
        title="Edit or reassign"
        variant="tonal"
        compact
        requiresConnection
        onPress={() => navigation.navigate('EditMail', { noticeId: notice.id })}
      />
      <ConfirmButton
        title="Delete"
        variant="danger"
        compact
        dialog={{
          title: 'Delete this notice?',
          message: `It leaves the Inbox of ${notice.member.name} with its photos, and no longer counts as a mail item.`,
          confirmTitle: 'Delete notice',
          mutation: deleteNotice,
          variables: notice.id,
          successMessage: 'Notice deleted',
          onSuccess: navigation.goBack,
        }}
      />
    </>
  );
}
