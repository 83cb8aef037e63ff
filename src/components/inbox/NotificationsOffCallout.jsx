import { getFirstName } from '../../lib/text';
import Callout from '../ui/Callout';
import { useIsNotifiable } from './useIsNotifiable';

/** Renders nothing unless `member` is known to get no notifications. */
export default function NotificationsOffCallout({ member }) {
  const isNotifiable = useIsNotifiable(member?.id);
  if (isNotifiable !== false) return null;
  return (
    <Callout
      tone="warning"
      title={`${getFirstName(member.name)} won't be notified`}
      message="Their notifications are off. If it's urgent, reach them another way."
    />
  );
}
