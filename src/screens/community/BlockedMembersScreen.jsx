import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useBlockedMembers } from '../../api/community/memberBlocks';
import UnblockMemberButton from '../../components/community/UnblockMemberButton';
import QueryList from '../../components/layout/QueryList';
import Screen from '../../components/layout/Screen';
import Avatar from '../../components/ui/Avatar';
import EmptyState from '../../components/ui/EmptyState';
import ListRow from '../../components/ui/ListRow';

export default function BlockedMembersScreen() {
  const blockedMembersQuery = useBlockedMembers();
  return (
    <Screen>
      <QueryList
        query={blockedMembersQuery}
        renderItem={member => (
          <ListRow
            leading={<Avatar member={member} />}
            title={member.name}
            subtitle={member.company}
            trailing={<UnblockMemberButton member={member} compact />}
          />
        )}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title="Nobody is blocked"
            message="You can block a member from their profile or from your chat with them."
          />
        }
      />
    </Screen>
  );
}
