import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useHome } from '../api/dashboards/home';
import StatementScreen from '../screens/billing/StatementScreen';
import RoomsScreen from '../screens/bookings/RoomsScreen';
import CommunityScreen from '../screens/community/CommunityScreen';
import DeskScreen from '../screens/dashboards/desk/DeskScreen';
import HomeScreen from '../screens/dashboards/HomeScreen';
import InboxScreen from '../screens/inbox/InboxScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const TABS = [
  { name: 'Home', screen: HomeScreen, icon: House },
  { name: 'Billing', screen: StatementScreen, icon: ReceiptText },
  { name: 'Book', screen: RoomsScreen, icon: CalendarDays },
  { name: 'Inbox', screen: InboxScreen, icon: Inbox },
  { name: 'Community', screen: CommunityScreen, icon: UsersRound },
];
const DESK_TAB = { name: 'Desk', screen: DeskScreen, icon: ConciergeBell };

export default function TabNavigator() {
  const home = useHome().data;
  const unreadCounts = {
    Inbox: home.unreadPhoneMessageCount + home.unreadMailNoticeCount,
    Community: home.unreadChatMessageCount,
  };
  const isStaff = home.member.role === 'staff';
  const tabs = isStaff ? [...TABS, DESK_TAB] : TABS;
  return (
    <Tab.Navigator
      initialRouteName={isStaff ? 'Desk' : 'Home'}
      backBehavior="initialRoute"
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, screen, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{ icon, tabBarBadge: unreadCounts[name] }}
        />
      ))}
    </Tab.Navigator>
  );
}
