import {
  useMailNotice,
  useMarkMailNoticeRead,
  useWithdrawMailRequest,
} from '../../api/inbox/mailNotices';
import MailDetailsCard from '../../components/inbox/mail/MailDetailsCard';
import MailRequestNote from '../../components/inbox/mail/MailRequestNote';
import MailRequestOptions from '../../components/inbox/mail/MailRequestOptions';
import ScanPageGrid from '../../components/inbox/mail/ScanPageGrid';
import { useMarkReadOnOpen } from '../../components/inbox/useMarkReadOnOpen';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import MutationButton from '../../components/ui/MutationButton';
import SectionLabel from '../../components/ui/SectionLabel';

export default function MailNoticeScreen({ route }) {
  const { noticeId } = route.params;
  const noticeQuery = useMailNotice(noticeId);
  const withdrawRequest = useWithdrawMailRequest(noticeId);
  useMarkReadOnOpen(noticeQuery.data, useMarkMailNoticeRead().mutate);
  return (
    <Screen>
      <QueryContent query={noticeQuery}>
        {notice => (
          <>
            <MailDetailsCard notice={notice} />
            {notice.scannedAt && (
              <>
                <SectionLabel title="Your scan" />
                <ScanPageGrid pageUrls={notice.scanPageUrls} />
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
