import { useDeskMember } from '../../../api/accounts/deskMembers';
import ActivationButton from '../../../components/accounts/members/ActivationButton';
import MemberAccountCard from '../../../components/accounts/members/MemberAccountCard';
import MemberActivity from '../../../components/accounts/members/MemberActivity';
import MemberHeader from '../../../components/accounts/members/MemberHeader';
import SignInLockCallout from '../../../components/accounts/members/SignInLockCallout';
import QueryContent from '../../../components/layout/QueryContent';
import Screen from '../../../components/layout/Screen';
import SectionLabel from '../../../components/ui/SectionLabel';
import Skeleton from '../../../components/ui/Skeleton';
import { sizes } from '../../../theme/metrics';

export default function DeskMemberScreen({ route }) {
  const overviewQuery = useDeskMember(route.params.memberId);
  return (
    <Screen>
      <QueryContent
        query={overviewQuery}
        skeleton={
          <Skeleton
            blockHeights={[sizes.avatarLarge, sizes.summaryCard]}
            rowCount={4}
          />
        }
      >
        {overview => (
          <>
            <MemberHeader member={overview} />
            {overview.active && overview.isSignInLocked && (
              <SignInLockCallout member={overview} />
            )}
            <MemberActivity overview={overview} />
            <SectionLabel title="Account" />
            <MemberAccountCard overview={overview} />
            <ActivationButton overview={overview} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
