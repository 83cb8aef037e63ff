import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import {
  useDeskAnnouncements,
  useEndAnnouncement,
} from '../../../api/help/announcements';
import AnnouncementCard from '../../../components/help/AnnouncementCard';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import Button from '../../../components/ui/Button';
import Caption from '../../../components/ui/Caption';
import EmptyState from '../../../components/ui/EmptyState';
import MutationDialog from '../../../components/ui/MutationDialog';
import Row from '../../../components/ui/Row';
import { formatDateTime } from '../../../lib/dates';

export default function DeskAnnouncementsScreen({ navigation }) {
  const endAnnouncement = useEndAnnouncement();
  const [announcementToEnd, setAnnouncementToEnd] = useState(null);

  function renderAnnouncement(announcement) {
    const { title, endsAt, hasEnded } = announcement;
    return (
      <AnnouncementCard announcement={announcement}>
        <Row justify="space-between">
          <Caption>
            {hasEnded ? 'Ended' : 'Until'} {formatDateTime(endsAt)}
          </Caption>
          {!hasEnded && (
            <Button
              title="End now"
              aria-label={`End now: ${title}`}
              variant="tonal"
              compact
              requiresConnection
              onPress={() => setAnnouncementToEnd(announcement)}
            />
          )}
        </Row>
      </AnnouncementCard>
    );
  }

  return (
    <Screen
      footer={
        <Button
          title="New announcement"
          icon={Plus}
          requiresConnection
          onPress={() => navigation.navigate('NewAnnouncement')}
        />
      }
    >
      <QueryList
        query={useDeskAnnouncements()}
        separateCards
        getSectionTitle={({ hasEnded }) => (hasEnded ? 'Past' : 'Current')}
        renderItem={renderAnnouncement}
        emptyState={
          <EmptyState
            icon={Megaphone}
            title="No announcements yet"
            message="Tell every member at once about an outage, a closure or an event."
          />
        }
      />
      {announcementToEnd && (
        <MutationDialog
          title="End this announcement?"
          message={`“${announcementToEnd.title}” leaves everyone's Home. Pushes and e-mails that haven't gone out yet are stopped.`}
          mutation={endAnnouncement}
          variables={announcementToEnd.id}
          confirmTitle="End announcement"
          successMessage="Announcement ended"
          onClose={() => setAnnouncementToEnd(null)}
        />
      )}
    </Screen>
  );
}
