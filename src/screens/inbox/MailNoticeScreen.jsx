import { useMailNotice, useMarkMailNoticeRead } from '../../api/mailNotices';
import {
  describeSender,
  MAIL_STATUS_BADGES,
  MAIL_TYPES,
} from '../../components/inbox/mailLabels';
import { useMarkReadOnOpen } from '../../components/inbox/useMarkReadOnOpen';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Badge from '../../components/ui/Badge';
import Callout from '../../components/ui/Callout';
import DetailRow from '../../components/ui/DetailRow';
import IconHeading from '../../components/ui/IconHeading';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import { formatDateTime } from '../../lib/dates';

export default function MailNoticeScreen({ route }) {
  const noticeQuery = useMailNotice(route.params.noticeId);
  useMarkReadOnOpen(noticeQuery.data, useMarkMailNoticeRead().mutate);
  return (
    <Screen>
      <QueryContent query={noticeQuery}>
        {notice => (
          <>
            <IconHeading
              icon={MAIL_TYPES[notice.type].icon}
              tone="warning"
              title={MAIL_TYPES[notice.type].label}
              message={describeSender(notice)}
            >
              <Row justify="center">
                <Badge {...MAIL_STATUS_BADGES[notice.status]} />
              </Row>
            </IconHeading>
            <RowGroup>
              <DetailRow
                label="Received"
                value={formatDateTime(notice.receivedAt)}
              />
              {notice.collectedAt && (
                <DetailRow
                  label="Picked up"
                  value={formatDateTime(notice.collectedAt)}
                />
              )}
            </RowGroup>
            {notice.status === 'waiting' && (
              <Callout
                tone="info"
                message="Reception is holding this for you."
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
