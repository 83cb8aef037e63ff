import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Phone from 'lucide-react-native/icons/phone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import CenterContactCard from '../accounts/profile/CenterContactCard';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import ShortcutGrid from '../ui/ShortcutGrid';

export default function HomeShortcuts({ home }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shortcuts = [
    { title: 'Book', icon: CalendarPlus, routeName: 'Book' },
    {
      title: 'Guests',
      icon: UserPlus,
      routeName: 'Guests',
      badge: { count: home.expectedGuestCount, label: 'expected' },
    },
    {
      title: 'Help',
      icon: LifeBuoy,
      routeName: 'Tickets',
      badge: {
        count: home.unreadTicketCount,
        label: 'unread',
        variant: 'alert',
      },
    },
    { title: 'Reception', icon: Phone, onPress: () => setIsSheetOpen(true) },
  ];

  function openNewTicket() {
    setIsSheetOpen(false);
    navigation.navigate('NewTicket');
  }

  return (
    <>
      <ShortcutGrid shortcuts={shortcuts} requiresConnection={false} />
      <BottomSheet
        title="Reception"
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <CenterContactCard />
        <Button
          title="Ask for help"
          variant="tonal"
          icon={LifeBuoy}
          requiresConnection
          onPress={openNewTicket}
        />
      </BottomSheet>
    </>
  );
}
