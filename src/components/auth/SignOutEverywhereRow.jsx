import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import ListRow from '../ui/ListRow';
import MutationDialog from '../ui/MutationDialog';

/** Opens a MutationDialog with `dialogProps`, whose `mutation` revokes every session of one member. */
export default function SignOutEverywhereRow(dialogProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={MonitorSmartphone}
        tone="neutral"
        title="Sign out everywhere"
        subtitle="For a lost or replaced phone"
        trailing={null}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <MutationDialog
          title="Sign out everywhere?"
          confirmTitle="Sign out all phones"
          closeTitle="Not now"
          onClose={() => setIsConfirming(false)}
          {...dialogProps}
        />
      )}
    </>
  );
}
