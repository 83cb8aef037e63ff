import Ban from 'lucide-react-native/icons/ban';
import { useCurrentMember } from '../../api/dashboards/home';
import { getFirstName } from '../../lib/text';
import Footnote from '../ui/Footnote';
import UnblockMemberButton from './UnblockMemberButton';

/** Renders `children` if `member` can be messaged, and otherwise the reason. */
export default function MessagingGuard({ member, children }) {
  const currentMember = useCurrentMember();
  const firstName = getFirstName(member.name);
  if (member.id === currentMember.id) return <Footnote>This is you.</Footnote>;
  if (!member.active)
    return <Footnote>{firstName} is no longer with the center.</Footnote>;
  if (!member.isBlocked) return children;
  return (
    <>
      <Footnote icon={Ban}>You blocked {firstName}.</Footnote>
      <UnblockMemberButton member={member} />
    </>
  );
}
