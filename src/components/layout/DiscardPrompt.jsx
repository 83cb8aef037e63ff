import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/ConfirmDialog';

/** While `hasUnsavedInput`, asks before the screen is left, unless `isClosing()` is true at that moment. */
export default function DiscardPrompt({
  hasUnsavedInput,
  title = 'Discard changes?',
  message,
  isClosing,
  onDiscard,
}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data }) =>
    isClosing?.()
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  function leaveScreen() {
    navigation.dispatch(blockedAction);
    onDiscard?.();
  }

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={title}
      message={message}
      closeTitle="Keep editing"
      onClose={() => setBlockedAction(null)}
    >
      <Button title="Discard" variant="danger" onPress={leaveScreen} />
    </ConfirmDialog>
  );
}
