import { useNavigation } from '@react-navigation/native';
import { useCompleteMailRequest } from '../../../api/inbox/deskMailNotices';
import { getFirstName } from '../../../lib/text';
import Button from '../../ui/Button';
import ConfirmButton from '../../ui/ConfirmButton';
import MutationButton from '../../ui/MutationButton';
import { useIsNotifiable } from '../useIsNotifiable';
import MarkCollectedButton from './MarkCollectedButton';

const SCAN_COMPLETION = { action: 'scan' };

/** The next step for waiting mail: complete the member's request, or else hand it over. */
export default function DeskMailMainAction({ notice, isUploadingPage }) {
  const navigation = useNavigation();
  const completeRequest = useCompleteMailRequest(notice.id);
  const firstName = getFirstName(notice.member.name);
  const isNotifiable = useIsNotifiable(notice.memberId);
  switch (notice.requestedAction) {
    case 'scan':
      return (
        <MutationButton
          title={`Send scan to ${firstName}`}
          disabled={notice.scanPageUrls.length === 0 || isUploadingPage}
          mutation={completeRequest}
          variables={SCAN_COMPLETION}
          successMessage="Scan sent"
        />
      );
    case 'forward':
      return (
        <Button
          title="Mark forwarded"
          requiresConnection
          onPress={() =>
            navigation.navigate('MarkForwarded', { noticeId: notice.id })
          }
        />
      );
    case 'discard':
      return (
        <ConfirmButton
          title="Mark discarded"
          dialog={{
            title: 'Discard this mail?',
            message: isNotifiable
              ? `${firstName} is told that it was thrown away. This can't be undone.`
              : "This can't be undone.",
            confirmTitle: 'Discard',
            mutation: completeRequest,
            variables: { action: 'discard' },
            successMessage: 'Marked as discarded',
          }}
        />
      );
    default:
      return <MarkCollectedButton notice={notice} />;
  }
}
