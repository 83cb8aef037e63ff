import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useBlockedMembers } from '../../api/community/memberBlocks';
import UnblockMemberButton from '../../components/community/UnblockMemberButton';
import QueryList from '../../components/layout/QueryList';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/ui/EmptyState';
import MemberRow from '../../components/ui/MemberRow';

export default function BlockedMembersScreen() {
  const blockedMembersQuery = useBlockedMembers();
  return (
    <Screen>
      <QueryList
        query={blockedMembersQuery}
        itemNames={['blocked member']}
        renderItem={member => (
          <MemberRow
            member={member}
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
