import { usePushPermission } from '../../api/notifications/pushTokens';
import Button from '../ui/Button';
import Callout from '../ui/Callout';

export default function PushPermissionBanner() {
  const { permission, requestPermission, openSettings } = usePushPermission();
  const content = {
    requestable: {
      message: 'Allow them to hear about calls, mail and guests at once.',
      button: { title: 'Allow notifications', onPress: requestPermission },
    },
    denied: {
      message:
        "In your phone's settings, choose Notifications and allow them for Portico. Calls and mail still appear in Inbox.",
      button: { title: 'Open settings', onPress: openSettings },
    },
  }[permission];
  if (!content) return null;

  return (
    <Callout
      tone="warning"
      title="Notifications are off on this phone"
      message={content.message}
    >
      <Button variant="outline" compact {...content.button} />
    </Callout>
  );
}
