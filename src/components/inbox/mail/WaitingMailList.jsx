import { useWaitingMail } from '../../../api/inbox/deskMailNotices';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { formatCount } from '../../../lib/text';
import QueryList from '../../layout/QueryList';
import SectionLabel from '../../ui/SectionLabel';
import WaitingGroupRow from './WaitingGroupRow';
import WaitingNoticeRow from './WaitingNoticeRow';

// How long an item that a colleague logs is on screen before it can be marked collected.
export const NEW_ITEM_DELAY_MS = 2000;

/** One card for each member: their row, then a row for each item. */
export default function WaitingMailList({ memberId, searchText, emptyState }) {
  const waitingQuery = useWaitingMail({ memberId, searchText });
  const {
    items: groups = [],
    noticeCount,
    memberCount,
  } = waitingQuery.data ?? {};
  const seenGroups = useDebouncedValue(
    waitingQuery.data?.items,
    NEW_ITEM_DELAY_MS,
  );
  const rows = groups.flatMap(group => [
    { id: group.id, group },
    ...group.notices.map(notice => ({ id: notice.id, group, notice })),
  ]);
  return (
    <QueryList
      query={waitingQuery}
      items={rows}
      getSectionKey={row => row.group.id}
      header={
        noticeCount > 0 && (
          <SectionLabel
            title={`${formatCount(noticeCount, 'item')} for ${formatCount(memberCount, 'member')}`}
          />
        )
      }
      renderItem={({ group, notice }) =>
        notice ? (
          <WaitingNoticeRow notice={notice} />
        ) : (
          <WaitingGroupRow
            group={group}
            disabled={hasNewNotice(group, seenGroups)}
          />
        )
      }
      emptyState={emptyState}
    />
  );
}

function hasNewNotice(group, seenGroups) {
  const seenGroup = seenGroups?.find(({ id }) => id === group.id);
  if (!seenGroup) return false;
  const seenIds = new Set(seenGroup.notices.map(notice => notice.id));
  return group.notices.some(notice => !seenIds.has(notice.id));
}
