import {
  useDeskMailNotice,
  useUncachedWaitingMail,
} from '../../../api/inbox/deskMailNotices';
import ParcelForm from '../../../components/inbox/mail/ParcelForm';
import QueryScreen from '../../../components/layout/QueryScreen';

export default function MarkForwardedScreen({ route }) {
  return (
    <QueryScreen query={useDeskMailNotice(route.params.noticeId)}>
      {notice => <ParcelLoader notice={notice} />}
    </QueryScreen>
  );
}

function ParcelLoader({ notice }) {
  return (
    <QueryScreen query={useUncachedWaitingMail(notice.memberId)}>
      {({ items }) => (
        <ParcelForm
          notice={notice}
          waitingNotices={items.flatMap(group => group.notices)}
        />
      )}
    </QueryScreen>
  );
}
