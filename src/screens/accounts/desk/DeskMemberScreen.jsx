import {
  useClearSignInLock,
  useDeskMember,
} from '../../../api/accounts/deskMembers';
import MemberAccountCard from '../../../components/accounts/members/MemberAccountCard';
import MemberActivity from '../../../components/accounts/members/MemberActivity';
import MemberCompanyCard from '../../../components/accounts/members/MemberCompanyCard';
import MemberHeader from '../../../components/accounts/members/MemberHeader';
import MemberMenu from '../../../components/accounts/members/MemberMenu';
import { useAccountRights } from '../../../components/accounts/staff/useAccountRights';
import QueryContent from '../../../components/layout/QueryContent';
import Screen from '../../../components/layout/Screen';
import Callout from '../../../components/ui/Callout';
import MutationButton from '../../../components/ui/MutationButton';
import SectionLabel from '../../../components/ui/SectionLabel';
import Skeleton from '../../../components/ui/Skeleton';
import { getFirstName } from '../../../lib/text';
import { sizes } from '../../../theme/metrics';

export default function DeskMemberScreen({ route }) {
  const overviewQuery = useDeskMember(route.params.memberId);
  return (
    <Screen>
      <QueryContent
        query={overviewQuery}
        skeleton={
          <Skeleton
            blockHeights={[sizes.avatarLarge, sizes.listRow]}
            rowCount={4}
          />
        }
      >
        {overview => <MemberOverview overview={overview} />}
      </QueryContent>
    </Screen>
  );
}

function MemberOverview({ overview }) {
  const { canEdit, canManage } = useAccountRights(overview);
  return (
    <>
      <MemberHeader member={overview} />
      {overview.active && overview.isSignInLocked && (
        <SignInLockCallout member={overview} canUnlock={canManage} />
      )}
      <MemberActivity overview={overview} />
      <SectionLabel title="Company" />
      <MemberCompanyCard member={overview} />
      {canEdit && (
        <>
          <SectionLabel title="Account" />
          <MemberAccountCard overview={overview} />
        </>
      )}
      {canManage && <MemberMenu overview={overview} />}
    </>
  );
}

function SignInLockCallout({ member, canUnlock }) {
  const clearLock = useClearSignInLock(member.id);

  return (
    <Callout
      tone="warning"
      title="Sign-in is locked"
      message={`This address asked for too many codes, or entered too many wrong ones.${canUnlock ? '' : ' Ask an admin to unlock it.'}`}
    >
      {canUnlock && (
        <MutationButton
          title="Unlock sign-in"
          variant="outline"
          compact
          mutation={clearLock}
          successMessage={`${getFirstName(member.name)} can ask for a new code`}
        />
      )}
    </Callout>
  );
}
