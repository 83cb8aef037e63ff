import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePublicProfile } from '../../api/community/directory';
import BlockMemberDialog from '../../components/community/BlockMemberDialog';
import MessagingGuard from '../../components/community/MessagingGuard';
import PublicProfile from '../../components/community/PublicProfile';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import Row from '../../components/ui/Row';
import Skeleton from '../../components/ui/Skeleton';
import { sizes } from '../../theme/metrics';

export default function MemberProfileScreen({ navigation, route }) {
  const { memberId } = route.params;
  const profileQuery = usePublicProfile(memberId);
  const [isBlockDialogOpen, setIsBlockDialogOpen] = useState(false);
  const member = profileQuery.data;

  const footer = member && (
    <MessagingGuard member={member}>
      <Row gap="md" wrap>
        <Button
          title="Block"
          icon={Ban}
          variant="outline"
          requiresConnection
          onPress={() => setIsBlockDialogOpen(true)}
        />
        <Button
          title="Message"
          icon={MessageCircle}
          requiresConnection
          onPress={() =>
            navigation.navigate('Chat', { memberId }, { pop: true })
          }
          style={styles.mainButton}
        />
      </Row>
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
      {member && isBlockDialogOpen && (
        <BlockMemberDialog
          member={member}
          onClose={() => setIsBlockDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainButton: { flexGrow: 1 },
});
