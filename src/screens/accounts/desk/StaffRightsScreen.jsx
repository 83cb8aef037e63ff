import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  useDeskMembers,
  useUpdateMember,
} from '../../../api/accounts/deskMembers';
import { useCurrentMember } from '../../../api/dashboards/home';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import StaffLevelField from '../../../components/accounts/staff/StaffLevelField';
import {
  MEMBER_LEVEL,
  STAFF_LEVELS,
  buildRights,
  getStaffLevel,
} from '../../../components/accounts/staff/staffLevels';
import FormScreen from '../../../components/layout/FormScreen';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import Callout from '../../../components/ui/Callout';
import MemberRow from '../../../components/ui/MemberRow';
import RowGroup from '../../../components/ui/RowGroup';
import { useApiForm } from '../../../hooks/useApiForm';
import { getFirstName } from '../../../lib/text';

const schema = z.object({ level: z.string() });
const OWN_DEMOTION_CONFIRMATION = {
  title: 'Give up your admin rights?',
  message: 'You lose them at once, and only another admin can give them back.',
  confirmTitle: 'Give them up',
};

export default function StaffRightsScreen({ route }) {
  const { memberId } = route.params;
  const isOwnAccount = useCurrentMember().id === memberId;
  const isOnlyAdmin = useIsOnlyAdmin();
  return (
    <MemberLoader memberId={memberId}>
      {member =>
        isOwnAccount && isOnlyAdmin ? (
          <OnlyAdminNotice member={member} />
        ) : (
          <RightsForm member={member} isOwnAccount={isOwnAccount} />
        )
      }
    </MemberLoader>
  );
}

/** False until the whole staff list has loaded. The server refuses to remove the last admin either way. */
function useIsOnlyAdmin() {
  const ownId = useCurrentMember().id;
  const { data, hasNextPage } = useDeskMembers('', 'staff');
  if (!data || hasNextPage) return false;
  return !data.items.some(
    ({ id, active, permissions }) =>
      id !== ownId && active && permissions.includes('admin'),
  );
}

function OnlyAdminNotice({ member }) {
  return (
    <Screen>
      <ScrollContent gap="field">
        <MemberLinkCard member={member} />
        <Callout
          tone="info"
          title="You're the only admin"
          message="The center always needs one. To change your own rights, make someone else an admin first."
        />
      </ScrollContent>
    </Screen>
  );
}

function RightsForm({ member, isOwnAccount }) {
  const updateMember = useUpdateMember(member.id);
  const form = useApiForm({
    schema,
    defaultValues: { level: getStaffLevel(member).value },
    version: member.version,
    onSubmit: saveRights,
  });
  const selectedLevel = useWatch({ control: form.control, name: 'level' });

  async function saveRights({ level, version }) {
    const rights = buildRights(level);
    await updateMember.mutateAsync({ ...rights, version });
    const subject = isOwnAccount ? "You're" : `${getFirstName(member.name)} is`;
    return `${subject} ${getStaffLevel(rights).noun}`;
  }

  return (
    <FormScreen
      form={form}
      submitTitle="Save rights"
      confirmation={
        isOwnAccount && selectedLevel !== 'admin' && OWN_DEMOTION_CONFIRMATION
      }
    >
      <MemberLinkCard member={member} />
      <StaffLevelField
        levels={[MEMBER_LEVEL, ...STAFF_LEVELS]}
        hint={
          member.active
            ? 'A change applies at once, on every phone.'
            : 'This account is inactive. Its rights apply once it is reactivated.'
        }
      />
    </FormScreen>
  );
}

function MemberLinkCard({ member }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <MemberRow
        member={member}
        subtitle={member.email}
        onPress={() =>
          navigation.navigate('DeskMember', { memberId: member.id })
        }
      />
    </RowGroup>
  );
}
