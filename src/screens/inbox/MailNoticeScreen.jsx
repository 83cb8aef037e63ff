import {
  useCreateMailRequest,
  useMailNotice,
  useMarkMailNoticeRead,
  useWithdrawMailRequest,
} from '../../api/inbox/mailNotices';
import MailDetailsCard from '../../components/inbox/mail/MailDetailsCard';
import MailRequestNote from '../../components/inbox/mail/MailRequestNote';
import MailRequestOptions from '../../components/inbox/mail/MailRequestOptions';
import ScanPageGrid from '../../components/inbox/mail/ScanPageGrid';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import MutationButton from '../../components/ui/MutationButton';
import SectionLabel from '../../components/ui/SectionLabel';
import { useMarkReadOnOpen } from '../../hooks/useMarkReadOnOpen';

export default function MailNoticeScreen({ navigation, route }) {
  const { noticeId } = route.params;
  const noticeQuery = useMailNotice(noticeId);
  const withdrawRequest = useWithdrawMailRequest(noticeId);
  const createRequest = useCreateMailRequest(noticeId);
  useMarkReadOnOpen(noticeQuery.data, useMarkMailNoticeRead().mutate);
  const openPhoto = pageIndex =>
    navigation.navigate('MailPhotos', { noticeId, pageIndex });
  return (
    <Screen>
      <QueryContent query={noticeQuery}>
        {notice => (
          <>
            <MailDetailsCard notice={notice} onOpenPhoto={() => openPhoto()} />
            {notice.scannedAt && (
              <>
                <SectionLabel title="Your scan" />
                <ScanPageGrid
                  pageUrls={notice.scanPageUrls}
                  onOpen={openPhoto}
                />
              </>
            )}
            {notice.requestedAction && (
              <>
                <SectionLabel title="Your request" />
                <MailRequestNote notice={notice} />
                <MutationButton
                  title="Withdraw request"
                  variant="outline"
                  mutation={withdrawRequest}
                  successMessage="Request withdrawn"
                  undo={() =>
                    createRequest.mutateAsync({
                      action: notice.requestedAction,
                      forwardAddress: notice.forwardAddress,
                    })
                  }
                />
              </>
            )}
            {notice.status === 'waiting' && !notice.requestedAction && (
              <MailRequestOptions notice={notice} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
