import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Mail from 'lucide-react-native/icons/mail';
import Package from 'lucide-react-native/icons/package';
import ScanText from 'lucide-react-native/icons/scan-text';
import Shredder from 'lucide-react-native/icons/shredder';
import Truck from 'lucide-react-native/icons/truck';

export const MAIL_TYPES = {
  letter: { label: 'Letter', icon: Mail },
  package: { label: 'Package', icon: Package },
  certified: { label: 'Certified', icon: BadgeCheck },
};

export const MAIL_ACTIONS = {
  scan: { label: 'Scan', icon: ScanText },
  forward: { label: 'Forward', icon: Truck },
  discard: { label: 'Discard', icon: Shredder },
};

export function describeSender({ sender }) {
  return sender ? `From ${sender}` : 'Sender not noted';
}

export function describeRequest({ requestedAction }) {
  return `${MAIL_ACTIONS[requestedAction].label} requested`;
}
