import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { usePublicProfile } from '../../api/community/directory';
import { useCurrentMember } from '../../api/dashboards/home';
import BlockMemberDialog from '../../components/community/BlockMemberDialog';
import MessagingGuard from '../../components/community/MessagingGuard';
import PublicProfile from '../../components/community/PublicProfile';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import ScreenMenu from '../../components/layout/ScreenMenu';
import Button from '../../components/ui/Button';
import Skeleton from '../../components/ui/Skeleton';
import { sizes } from '../../theme/metrics';

export default function MemberProfileScreen({ navigation, route }) {
  const { memberId } = route.params;
  const profileQuery = usePublicProfile(memberId);
  const [isBlockDialogOpen, setIsBlockDialogOpen] = useState(false);
  const member = profileQuery.data;
  const viewerId = useCurrentMember().id;
  const canBlock =
    member?.active && !member.isBlocked && member.id !== viewerId;
  const blockAction = {
    title: 'Block',
    icon: Ban,
    tone: 'error',
    onPress: () => setIsBlockDialogOpen(true),
  };

  const footer = member && (
    <MessagingGuard member={member}>
      <Button
        title="Message"
        icon={MessageCircle}
        requiresConnection
        onPress={() => navigation.navigate('Chat', { memberId }, { pop: true })}
      />
    </MessagingGuard>
  );
  return (
    <Screen footer={footer}>
      <QueryContent
        query={profileQuery}
        skeleton={
          <Skeleton
            blockHeights={[sizes.heroPhoto, sizes.thumbnail, sizes.thumbnail]}
          />
        }
      >
        {profile => <PublicProfile member={profile} />}
      </QueryContent>
      {canBlock && <ScreenMenu title={member.name} actions={[blockAction]} />}
      {member && isBlockDialogOpen && (
        <BlockMemberDialog
          member={member}
          onClose={() => setIsBlockDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
