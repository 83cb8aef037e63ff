import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDirectory } from '../../api/community/directory';
import { formatCount } from '../../lib/text';
import QueryList from '../layout/QueryList';
import ScrollContent from '../layout/ScrollContent';
import EmptyState from '../ui/EmptyState';
import MemberCard from './MemberCard';

function formatMemberCount({ data, hasNextPage }) {
  const memberCount = data.items.length;
  return hasNextPage
    ? `${memberCount}+ members`
    : formatCount(memberCount, 'member');
}

export default function DirectoryList({ searchText }) {
  const directoryQuery = useDirectory(searchText);

  // Otherwise the previous list would stay, as if it were the result.
  if (directoryQuery.isPlaceholderData && directoryQuery.isPaused) {
    return (
      <ScrollContent>
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title="Search needs a connection"
          message="Clear the search to see the members saved on your phone."
        />
      </ScrollContent>
    );
  }
  return (
    <QueryList
      query={directoryQuery}
      separateCards
      getSectionTitle={() => formatMemberCount(directoryQuery)}
      renderItem={member => <MemberCard member={member} />}
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No members found"
          message="Try part of a name, a company, a job title or a skill."
        />
      }
    />
  );
}
