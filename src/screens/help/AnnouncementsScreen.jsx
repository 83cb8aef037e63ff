import Megaphone from 'lucide-react-native/icons/megaphone';
import { useCurrentAnnouncements } from '../../api/help/announcements';
import AnnouncementCard from '../../components/help/AnnouncementCard';
import QueryList from '../../components/layout/QueryList';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/ui/EmptyState';
import { isAnnouncementCurrent } from '../../lib/announcements';
import { useNow } from '../../stores/clockStore';

export default function AnnouncementsScreen() {
  const announcementsQuery = useCurrentAnnouncements();
  const now = useNow();
  return (
    <Screen>
      <QueryList
        query={announcementsQuery}
        items={announcementsQuery.data?.items.filter(announcement =>
          isAnnouncementCurrent(announcement, now),
        )}
        separateCards
        renderItem={announcement => (
          <AnnouncementCard announcement={announcement} />
        )}
        emptyState={
          <EmptyState
            icon={Megaphone}
            title="No announcements right now"
            message="News from reception stays here until it ends."
          />
        }
      />
    </Screen>
  );
}
