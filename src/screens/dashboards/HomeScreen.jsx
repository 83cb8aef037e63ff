import Package from 'lucide-react-native/icons/package';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import { useHome } from '../../api/dashboards/home';
import { usePushPermission } from '../../api/notifications/pushTokens';
import BalanceCard from '../../components/dashboards/BalanceCard';
import HomeShortcuts from '../../components/dashboards/HomeShortcuts';
import NextBookingCard from '../../components/dashboards/NextBookingCard';
import UnreadCard from '../../components/dashboards/UnreadCard';
import HomeAnnouncements from '../../components/help/HomeAnnouncements';
import QueryContent from '../../components/layout/QueryContent';
import TabScreen from '../../components/layout/TabScreen';
import PushPromptCard from '../../components/notifications/PushPromptCard';
import Avatar from '../../components/ui/Avatar';
import CellRow from '../../components/ui/CellRow';
import SectionLabel from '../../components/ui/SectionLabel';
import Touchable from '../../components/ui/Touchable';
import TopServicesCard from '../../components/usage/TopServicesCard';
import { useCenterTime } from '../../hooks/useCenterTime';
import { formatMonthName, formatTime } from '../../lib/dates';
import { getFirstName } from '../../lib/text';

function getGreeting(time) {
  if (time < '12:00') return 'Good morning';
  return time < '18:00' ? 'Good afternoon' : 'Good evening';
}

export default function HomeScreen({ navigation }) {
  const homeQuery = useHome();
  const { center, member } = homeQuery.data;
  const greeting = getGreeting(formatTime(useCenterTime()));
  const { permission, requestPermission } = usePushPermission();
  const openServices = () => navigation.navigate('Services');

  return (
    <TabScreen
      overline={center.name}
      title={`${greeting}, ${getFirstName(member.name)}`}
      action={
        <Touchable
          aria-label="Profile and settings"
          onPress={() => navigation.navigate('Settings')}
        >
          <Avatar member={member} />
        </Touchable>
      }
    >
      <QueryContent query={homeQuery}>
        {home => (
          <>
            <HomeAnnouncements announcements={home.announcements} />
            <BalanceCard home={home} />
            <HomeShortcuts home={home} />
            {permission === 'requestable' && member.notificationsEnabled && (
              <PushPromptCard onAccept={requestPermission} />
            )}
            <NextBookingCard nextBooking={home.nextBooking} />
            <CellRow>
              <UnreadCard
                label="Calls"
                icon={PhoneIncoming}
                tone="info"
                count={home.unreadPhoneMessageCount}
                segment="calls"
              />
              <UnreadCard
                label="Mail"
                icon={Package}
                tone="warning"
                count={home.unreadMailNoticeCount}
                segment="mail"
              />
            </CellRow>
            <SectionLabel
              title={`${formatMonthName(home.month)} services`}
              actionTitle="See all"
              onAction={openServices}
            />
            <TopServicesCard
              services={home.topServices}
              onPress={openServices}
            />
          </>
        )}
      </QueryContent>
    </TabScreen>
  );
}
