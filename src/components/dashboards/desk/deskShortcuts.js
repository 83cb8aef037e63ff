import Building from 'lucide-react-native/icons/building';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Ticket from 'lucide-react-native/icons/ticket';

export const DESK_SHORTCUTS = [
  {
    title: 'Invoices',
    icon: FileText,
    routeName: 'DeskInvoices',
    permission: 'billing',
  },
  {
    title: 'New invoice',
    icon: FilePlus,
    routeName: 'NewInvoice',
    permission: 'billing',
  },
  {
    title: 'Bill month',
    icon: CalendarCheck,
    routeName: 'BillingRun',
    permission: 'billing',
  },
  { title: 'Usage', icon: Printer, routeName: 'RecordUsage' },
  { title: 'Rooms', icon: DoorOpen, routeName: 'DeskRooms' },
  { title: 'Plans', icon: Layers, routeName: 'Plans', permission: 'billing' },
  { title: 'Guests', icon: Ticket, routeName: 'DeskGuests' },
  { title: 'Reports', icon: Flag, routeName: 'DeskReports' },
  { title: 'Export', icon: Share, routeName: 'Export', permission: 'billing' },
  {
    title: 'Center',
    icon: Building,
    routeName: 'CenterSettings',
    permission: 'admin',
  },
];
