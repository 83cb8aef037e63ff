import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Mail from 'lucide-react-native/icons/mail';
import Package from 'lucide-react-native/icons/package';

export const MAIL_TYPES = {
  letter: { label: 'Letter', icon: Mail },
  package: { label: 'Package', icon: Package },
  certified: { label: 'Certified', icon: BadgeCheck },
};

export const MAIL_STATUS_BADGES = {
  waiting: { label: 'Waiting', tone: 'warning' },
  collected: { label: 'Collected', tone: 'success' },
};

export function describeSender({ sender }) {
  return sender ? `From ${sender}` : 'Sender not noted';
}
