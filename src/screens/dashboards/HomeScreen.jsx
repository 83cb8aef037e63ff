import Package from 'lucide-react-native/icons/package';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import { useHome } from '../../api/dashboards/home';
import { usePushPermission } from '../../api/notifications/pushTokens';
import BalanceCard from '../../components/dashboards/BalanceCard';
import GuestsCard from '../../components/dashboards/GuestsCard';
import NextBookingCard from '../../components/dashboards/NextBookingCard';
import UnreadCard from '../../components/dashboards/UnreadCard';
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
            <BalanceCard home={home} />
            {permission === 'requestable' && member.notificationsEnabled && (
              <PushPromptCard onAccept={requestPermission} />
            )}
            <NextBookingCard booking={home.nextBooking} />
            <CellRow>
              <UnreadCard
                label="Messages"
                icon={PhoneIncoming}
                tone="info"
                count={home.unreadPhoneMessageCount}
                onPress={() =>
                  navigation.navigate('Inbox', { segment: 'calls' })
                }
              />
              <UnreadCard
                label="Mail"
                icon={Package}
                tone="warning"
                count={home.unreadMailNoticeCount}
                onPress={() =>
                  navigation.navigate('Inbox', { segment: 'mail' })
                }
              />
            </CellRow>
            <GuestsCard expectedCount={home.expectedGuestCount} />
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
