import UserPlus from 'lucide-react-native/icons/user-plus';
import { useDeskMembers } from '../../../api/accounts/deskMembers';
import { useCurrentMember } from '../../../api/dashboards/home';
import { getStaffLevel } from '../../../components/accounts/staff/staffLevels';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import Badge from '../../../components/ui/Badge';
import Button from '../../../components/ui/Button';
import MemberRow from '../../../components/ui/MemberRow';

export default function StaffScreen({ navigation }) {
  const staffQuery = useDeskMembers('', 'staff');
  return (
    <Screen
      footer={
        <Button
          title="Invite staff"
          icon={UserPlus}
          requiresConnection
          onPress={() => navigation.navigate('InviteStaff')}
        />
      }
    >
      <QueryList
        query={staffQuery}
        itemNames={['person', 'people']}
        renderItem={member => (
          <StaffRow
            member={member}
            onPress={() =>
              navigation.navigate('StaffRights', { memberId: member.id })
            }
          />
        )}
      />
    </Screen>
  );
}

function StaffRow({ member, onPress }) {
  const isOwnAccount = useCurrentMember().id === member.id;
  const { label, tone, summary } = getStaffLevel(member);
  return (
    <MemberRow
      member={member}
      title={isOwnAccount ? `${member.name} (you)` : member.name}
      subtitle={summary}
      trailing={<Badge label={label} tone={tone} />}
      onPress={onPress}
    />
  );
}
