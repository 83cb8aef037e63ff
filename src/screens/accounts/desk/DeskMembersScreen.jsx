import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useDeskMembers } from '../../../api/accounts/deskMembers';
import AccountBadge from '../../../components/accounts/members/AccountBadge';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import Button from '../../../components/ui/Button';
import CellRow from '../../../components/ui/CellRow';
import EmptyState from '../../../components/ui/EmptyState';
import MemberRow from '../../../components/ui/MemberRow';
import SearchField from '../../../components/ui/SearchField';
import SegmentedControl from '../../../components/ui/SegmentedControl';
import { useHasPermission } from '../../../hooks/usePermissions';

const GROUP_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'staff', label: 'Staff' },
  { value: 'inactive', label: 'Inactive' },
];
const NO_MATCH_STATE = {
  icon: SearchX,
  title: 'Nobody found',
  message: 'Try part of a name or company, or an e-mail address.',
};
// The other groups always hold the signed-in staff account.
const NO_INACTIVE_STATE = {
  icon: UserCheck,
  title: 'Everyone is active',
  message: 'Members you deactivate appear here.',
};

export default function DeskMembersScreen({ navigation }) {
  const [searchText, setSearchText] = useState('');
  const [group, setGroup] = useState('all');
  const membersQuery = useDeskMembers(searchText, group);
  const hasBilling = useHasPermission('billing');
  const isAdmin = useHasPermission('admin');
  const isStaffGroup = group === 'staff';
  return (
    <Screen
      header={
        <>
          <SearchField
            placeholder="Name, company or e-mail"
            onSearch={setSearchText}
          />
          <SegmentedControl
            options={GROUP_OPTIONS}
            value={group}
            onChange={setGroup}
          />
        </>
      }
      footer={
        // While searching, the results get the space above the keyboard.
        !searchText &&
        (isAdmin || !isStaffGroup) && (
          <CellRow>
            {hasBilling && (
              <Button
                title="Import"
                variant="tonal"
                icon={FileUp}
                requiresConnection
                onPress={() => navigation.navigate('ImportMembers')}
              />
            )}
            <Button
              title="Invite"
              icon={UserPlus}
              requiresConnection
              onPress={() =>
                navigation.navigate(
                  isStaffGroup ? 'InviteStaff' : 'InviteMember',
                )
              }
            />
          </CellRow>
        )
      }
    >
      <QueryList
        // Another search or group starts at the top.
        key={`${group}:${searchText}`}
        query={membersQuery}
        itemNames={['person', 'people']}
        renderItem={member => (
          <MemberRow
            member={member}
            trailing={<AccountBadge member={member} />}
            onPress={() =>
              navigation.navigate('DeskMember', { memberId: member.id })
            }
          />
        )}
        emptyState={
          <EmptyState {...(searchText ? NO_MATCH_STATE : NO_INACTIVE_STATE)} />
        }
      />
    </Screen>
  );
}
