import FilePlus from 'lucide-react-native/icons/file-plus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Printer from 'lucide-react-native/icons/printer';
import ShortcutGrid from '../../ui/ShortcutGrid';

const SHORTCUTS = [
  { title: 'Log call', icon: PhoneIncoming, routeName: 'LogPhoneMessage' },
  { title: 'Log mail', icon: PackagePlus, routeName: 'LogMail' },
  { title: 'New invoice', icon: FilePlus, routeName: 'NewInvoice' },
  { title: 'Add usage', icon: Printer, routeName: 'RecordUsage' },
];

export default function MemberShortcuts({ onOpenRoute }) {
  return <ShortcutGrid shortcuts={SHORTCUTS} onOpenRoute={onOpenRoute} />;
}
