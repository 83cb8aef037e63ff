import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeskMembers } from '../../../api/accounts/deskMembers';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDate } from '../../../lib/dates';
import { spacing } from '../../../theme/metrics';
import QueryList from '../../layout/QueryList';
import Badge from '../../ui/Badge';
import EmptyState from '../../ui/EmptyState';
import MemberRow from '../../ui/MemberRow';
import SearchField from '../../ui/SearchField';
import AccountBadge from './AccountBadge';

export default function MemberSearch({ onSelect }) {
  const [searchText, setSearchText] = useState('');
  // A search also finds deactivated members, so that staff learn why they cannot be selected.
  const membersQuery = useDeskMembers(
    searchText,
    searchText ? 'all' : 'active',
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder="Name or company"
          autoFocus
          onSearch={setSearchText}
        />
      </View>
      <QueryList
        // Another search starts at the top, where its best matches are.
        key={searchText}
        query={membersQuery}
        renderItem={member => (
          <MemberRow
            member={member}
            trailing={<DepartureBadge member={member} />}
            onPress={member.active ? () => onSelect(member) : undefined}
          />
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            title="Nobody found"
            message="Try part of a name or company."
          />
        }
      />
    </>
  );
}

function DepartureBadge({ member }) {
  const today = useToday();
  if (!member.active) return <AccountBadge member={member} />;
  if (!member.lastDay || member.lastDay >= today) return null;
  return <Badge label={`Left ${formatDate(member.lastDay)}`} tone="neutral" />;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
