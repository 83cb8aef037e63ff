import DoorOpen from 'lucide-react-native/icons/door-open';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Ticket from 'lucide-react-native/icons/ticket';
import { formatCount } from '../../lib/text';

export const SERVICES = {
  room_hours: { name: 'Room hours', unit: 'room hour', icon: DoorOpen },
  copies: { name: 'Copies', unit: 'copy', icon: Printer },
  mail_items: { name: 'Mail items', unit: 'mail item', icon: Mail },
  guest_passes: { name: 'Guest passes', unit: 'guest pass', icon: Ticket },
};

export function formatQuantity(serviceCode, quantity) {
  return serviceCode === 'room_hours' ? `${quantity} h` : String(quantity);
}

export function formatQuantityWithUnit({ serviceCode, quantity }) {
  const { name, unit } = SERVICES[serviceCode];
  return formatCount(quantity, unit, name.toLowerCase());
}
