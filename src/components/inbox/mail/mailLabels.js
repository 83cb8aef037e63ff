import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Mail from 'lucide-react-native/icons/mail';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Package from 'lucide-react-native/icons/package';
import ScanText from 'lucide-react-native/icons/scan-text';
import Shredder from 'lucide-react-native/icons/shredder';
import Truck from 'lucide-react-native/icons/truck';

export const MAIL_TYPES = {
  letter: { label: 'Letter', noun: 'letter', icon: Mail },
  package: { label: 'Package', noun: 'package', icon: Package },
  certified: { label: 'Certified', noun: 'certified item', icon: BadgeCheck },
};

export const MAIL_ACTIONS = {
  scan: { label: 'Scan', icon: ScanText },
  forward: { label: 'Forward', icon: Truck },
  discard: { label: 'Discard', icon: Shredder },
};

export const STANDING_ACTIONS = {
  hold: { label: 'Hold', icon: Mailbox },
  scan: MAIL_ACTIONS.scan,
  forward: MAIL_ACTIONS.forward,
};

// Holding is the default, so Desk does not mention it.
const STANDING_ACTION_NOTES = {
  scan: 'Always scans',
  forward: 'Always forwards',
};

export function describeStandingAction({ standingMailAction }) {
  return STANDING_ACTION_NOTES[standingMailAction];
}

/** Certified mail can have a deadline. */
export function getMailTone({ type, status }) {
  if (status !== 'waiting') return 'neutral';
  return type === 'certified' ? 'error' : 'warning';
}

export function describeSender({ sender }) {
  return sender ? `From ${sender}` : 'Sender not noted';
}

export function describeRequest({ requestedAction }) {
  return `${MAIL_ACTIONS[requestedAction].label} requested`;
}

/** Converts one of the tables above to the options of a choice. */
export function buildOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, labels]) => ({
    value,
    ...labels,
  }));
}
