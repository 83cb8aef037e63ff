import DoorOpen from 'lucide-react-native/icons/door-open';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Ticket from 'lucide-react-native/icons/ticket';

export const SERVICES = {
  room_hours: { name: 'Room hours', icon: DoorOpen },
  copies: { name: 'Copies', icon: Printer },
  mail_items: { name: 'Mail items', icon: Mail },
  guest_passes: { name: 'Guest passes', icon: Ticket },
};

export function formatQuantity(serviceCode, quantity) {
  return serviceCode === 'room_hours' ? `${quantity} h` : String(quantity);
}
