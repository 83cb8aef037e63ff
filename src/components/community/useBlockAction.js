import Ban from 'lucide-react-native/icons/ban';
import { useBlockMember } from '../../api/community/memberBlocks';
import { useCurrentMember } from '../../api/dashboards/home';
import { getFirstName } from '../../lib/text';

/** Returns an action for ScreenMenu, or null unless `member` has loaded and can be blocked. */
export function useBlockAction(member) {
  const blockMember = useBlockMember();
  const viewerId = useCurrentMember().id;
  if (!member?.active || member.isBlocked || member.id === viewerId)
    return null;
  return {
    title: 'Block',
    subtitle: 'To report a message, tap it in the chat',
    icon: Ban,
    tone: 'error',
    dialog: {
      title: `Block ${member.name}?`,
      message:
        "Neither of you can message the other until you unblock them. They won't be notified.",
      mutation: blockMember,
      variables: member.id,
      confirmTitle: 'Block member',
      successMessage: `${getFirstName(member.name)} blocked`,
      closeTitle: 'Cancel',
    },
  };
}
