import Package from 'lucide-react-native/icons/package';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import { useHome } from '../../api/home';
import { usePushPermission } from '../../api/push';
import BalanceCard from '../../components/home/BalanceCard';
import GuestsCard from '../../components/home/GuestsCard';
import NextBookingCard from '../../components/home/NextBookingCard';
import PushPromptCard from '../../components/home/PushPromptCard';
import TopServicesCard from '../../components/home/TopServicesCard';
import UnreadCard from '../../components/home/UnreadCard';
import QueryContent from '../../components/layout/QueryContent';
import TabScreen from '../../components/layout/TabScreen';
import Avatar from '../../components/ui/Avatar';
import CellRow from '../../components/ui/CellRow';
import SectionLabel from '../../components/ui/SectionLabel';
import Touchable from '../../components/ui/Touchable';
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
