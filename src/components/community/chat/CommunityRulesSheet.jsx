import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Users from 'lucide-react-native/icons/users';
import { useAcceptCommunityRules } from '../../../api/accounts/profile';
import { useWrite } from '../../../hooks/useWrite';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import ErrorCallout from '../../ui/ErrorCallout';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';

const RULES = [
  {
    icon: Users,
    title: 'Be respectful',
    subtitle: 'No abuse or offensive content.',
  },
  { icon: Megaphone, title: 'No spam', subtitle: 'Stop if someone says no.' },
  {
    icon: Lock,
    title: 'Keep chats private',
    subtitle: 'Ask before you share one.',
  },
  {
    icon: Flag,
    title: 'Report or block',
    subtitle: 'Rule breakers can lose access.',
  },
];

export default function CommunityRulesSheet({ onAccepted, onClose }) {
  const acceptRules = useAcceptCommunityRules();
  const { startWrite, isPending, error } = useWrite();
  // The title omits sending, because nothing is sent once the sheet is closed.
  const acceptWrite = {
    title: 'Agree to the community rules',
    send: () => acceptRules.mutateAsync(),
    onSuccess: onAccepted,
  };

  return (
    <BottomSheet title="Community rules" visible onClose={onClose}>
      <RowGroup>
        {RULES.map(rule => (
          <ListRow key={rule.title} {...rule} />
        ))}
      </RowGroup>
      <ErrorCallout error={error} />
      <Button
        title="Agree and send"
        loading={isPending}
        requiresConnection
        onPress={() => startWrite(acceptWrite)}
      />
    </BottomSheet>
  );
}
