import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeskMembers } from '../../../api/accounts/deskMembers';
import { spacing } from '../../../theme/metrics';
import QueryList from '../../layout/QueryList';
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
            trailing={<AccountBadge member={member} />}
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

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
