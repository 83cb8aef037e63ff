import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {
  useDeleteMailNotice,
  useUndoMailCollection,
} from '../../../api/inbox/deskMailNotices';
import ScreenMenu from '../../layout/ScreenMenu';
import Button from '../../ui/Button';
import MutationButton from '../../ui/MutationButton';
import MarkCollectedButton from './MarkCollectedButton';

export default function DeskMailCorrections({ notice }) {
  const navigation = useNavigation();
  const undoCollection = useUndoMailCollection();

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
      <NoticeMenu notice={notice} />
    </>
  );
}

function NoticeMenu({ notice }) {
  const navigation = useNavigation();
  const dialog = {
    title: 'Delete this notice?',
    message: `It leaves the Inbox of ${notice.member.name} with its photos, and no longer counts as a mail item.`,
    confirmTitle: 'Delete notice',
    mutation: useDeleteMailNotice(),
    variables: notice.id,
    successMessage: 'Notice deleted',
    onSuccess: navigation.goBack,
  };
  const { isDeletable } = notice;
  const actions = [
    {
      title: isDeletable ? 'Edit or reassign' : 'Edit',
      icon: Pencil,
      routeName: 'EditMail',
    },
    isDeletable && { title: 'Delete', icon: Trash, tone: 'error', dialog },
  ];
  return (
    <ScreenMenu
      title={`Mail for ${notice.member.name}`}
      actions={actions}
      params={{ noticeId: notice.id }}
    />
  );
}
