import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  useCreateMailRequest,
  useWithdrawMailRequest,
} from '../../../api/inbox/mailNotices';
import { showErrorToast } from '../../../hooks/toasts';
import { useWrite } from '../../../hooks/useWrite';
import ListRow from '../../ui/ListRow';
import MutationDialog from '../../ui/MutationDialog';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import { MAIL_ACTIONS } from './mailLabels';

export default function MailRequestOptions({ notice }) {
  const navigation = useNavigation();
  const requestScan = useCreateMailRequest(notice.id);
  const requestDiscard = useCreateMailRequest(notice.id);
  const withdrawRequest = useWithdrawMailRequest(notice.id);
  const { startWrite, isPending } = useWrite();
  const scanWrite = {
    title: 'Scan',
    send: () => requestScan.mutateAsync({ action: 'scan' }),
    successMessage: 'Request sent to reception',
    undo: withdrawRequest.mutateAsync,
    onError: showErrorToast,
  };
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <>
      <SectionLabel title="Can't pick it up?" />
      <RowGroup>
        {!notice.scannedAt && (
          <ActionRow
            action="scan"
            subtitle="Reception opens it and sends you the pages"
            disabled={isPending}
            onPress={() => startWrite(scanWrite)}
          />
        )}
        <ActionRow
          action="forward"
          subtitle="Have it sent to another address"
          onPress={() =>
            navigation.navigate('ForwardMail', { noticeId: notice.id })
          }
        />
        <ActionRow
          action="discard"
          tone="error"
          subtitle="Reception throws it away"
          onPress={() => setIsDiscarding(true)}
        />
      </RowGroup>
      {isDiscarding && (
        <MutationDialog
          title="Discard this mail?"
          message="Reception will throw it away. You can withdraw the request until they do."
          confirmTitle="Ask to discard"
          mutation={requestDiscard}
          variables={{ action: 'discard' }}
          successMessage="Request sent to reception"
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}

function ActionRow({ action, ...rowProps }) {
  const { icon, label } = MAIL_ACTIONS[action];
  return <ListRow icon={icon} title={label} requiresConnection {...rowProps} />;
}
