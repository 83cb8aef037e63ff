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

export default function TabNavigator() {
  const {
    member,
    unreadPhoneMessageCount,
    unreadMailNoticeCount,
    unreadChatMessageCount,
  } = useHome().data;
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{ icon: House }}
      />
      <Tab.Screen
        name="Billing"
        component={StatementScreen}
        options={{ icon: ReceiptText }}
      />
      <Tab.Screen
        name="Book"
        component={RoomsScreen}
        options={{ icon: CalendarDays }}
      />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{
          icon: Inbox,
          tabBarBadge: unreadPhoneMessageCount + unreadMailNoticeCount,
        }}
      />
      <Tab.Screen
        name="Community"
        component={CommunityScreen}
        options={{ icon: UsersRound, tabBarBadge: unreadChatMessageCount }}
      />
      {member.role === 'staff' && (
        <Tab.Screen
          name="Desk"
          component={DeskScreen}
          options={{ icon: ConciergeBell }}
        />
      )}
    </Tab.Navigator>
  );
}
