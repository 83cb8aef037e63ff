import { useDeskMember } from '../../../api/accounts/deskMembers';
import QueryScreen from '../../layout/QueryScreen';

/** Passes `children` the member with `memberId` once it has loaded, or null if there is no id. */
export default function MemberLoader({ memberId, children }) {
  const memberQuery = useDeskMember(memberId);
  if (!memberId) return children(null);
  return <QueryScreen query={memberQuery}>{children}</QueryScreen>;
}
