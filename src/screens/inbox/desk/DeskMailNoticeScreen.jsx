import {
  useDeskMailNotice,
  useUploadScanPage,
} from '../../../api/inbox/deskMailNotices';
import DeskMailCorrections from '../../../components/inbox/mail/DeskMailCorrections';
import DeskMailMainAction from '../../../components/inbox/mail/DeskMailMainAction';
import MailDetailsCard from '../../../components/inbox/mail/MailDetailsCard';
import MailRequestNote from '../../../components/inbox/mail/MailRequestNote';
import ScanEditor from '../../../components/inbox/mail/ScanEditor';
import NotificationsOffCallout from '../../../components/inbox/NotificationsOffCallout';
import QueryContent from '../../../components/layout/QueryContent';
import Screen from '../../../components/layout/Screen';
import Badge from '../../../components/ui/Badge';
import Callout from '../../../components/ui/Callout';
import Card from '../../../components/ui/Card';
import MemberRow from '../../../components/ui/MemberRow';

const READ_BADGE = { label: 'Read', tone: 'success' };
const UNREAD_BADGE = { label: 'Unread', tone: 'warning' };

export default function DeskMailNoticeScreen({ navigation, route }) {
  const { noticeId } = route.params;
  const noticeQuery = useDeskMailNotice(noticeId);
  const uploadPage = useUploadScanPage(noticeId);
  const isWaiting = noticeQuery.data?.status === 'waiting';
  const openPhoto = pageIndex =>
    navigation.navigate('DeskMailPhotos', { noticeId, pageIndex });
  return (
    <Screen
      footer={
        isWaiting && (
          <DeskMailMainAction
            notice={noticeQuery.data}
            isUploadingPage={uploadPage.isPending}
          />
        )
      }
    >
      <QueryContent query={noticeQuery}>
        {notice => (
          <>
            <Card padded={false}>
              <MemberRow
                member={notice.member}
                trailing={
                  <Badge {...(notice.read ? READ_BADGE : UNREAD_BADGE)} />
                }
              />
            </Card>
            {notice.flagged && (
              <Callout
                tone="error"
                title="Unread over 4 hours"
                message="We e-mailed them too. Certified mail can have a deadline, so try to reach them."
              />
            )}
            {notice.requestedAction && (
              <>
                <MailRequestNote notice={notice} />
                <NotificationsOffCallout member={notice.member} />
              </>
            )}
            {(notice.requestedAction === 'scan' || notice.scannedAt) && (
              <ScanEditor
                pageUrls={notice.scanPageUrls}
                uploadPage={uploadPage}
                onOpenPage={openPhoto}
              />
            )}
            <MailDetailsCard notice={notice} onOpenPhoto={() => openPhoto()} />
            <DeskMailCorrections notice={notice} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
