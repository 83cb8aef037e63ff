import MessageCircle from 'lucide-react-native/icons/message-circle';
import { usePublicProfile } from '../../api/community/directory';
import MessagingGuard from '../../components/community/MessagingGuard';
import PublicProfile from '../../components/community/PublicProfile';
import { useBlockAction } from '../../components/community/useBlockAction';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import ScreenMenu from '../../components/layout/ScreenMenu';
import Button from '../../components/ui/Button';
import Skeleton from '../../components/ui/Skeleton';
import { sizes } from '../../theme/metrics';

export default function MemberProfileScreen({ navigation, route }) {
  const { memberId } = route.params;
  const profileQuery = usePublicProfile(memberId);
  const member = profileQuery.data;
  const blockAction = useBlockAction(member);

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
      {blockAction && (
        <ScreenMenu title={member.name} actions={[blockAction]} />
      )}
    </Screen>
  );
}
