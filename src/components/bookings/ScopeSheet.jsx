import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import Column from '../ui/Column';
import ErrorCallout from '../ui/ErrorCallout';
import Text from '../ui/Text';

/** Builds the props of a Button that runs `mutation` with `scope` as its variable. */
export function buildScopeButton(title, scope, { mutation, onSuccess }) {
  const loading = mutation.isPending && mutation.variables === scope;
  return {
    title,
    loading,
    disabled: mutation.isPending && !loading,
    requiresConnection: true,
    onPress: () => mutation.mutate(scope, { onSuccess }),
  };
}

/** A ConfirmDialog for an action with several scopes. Each of `confirmButtons` holds a Button's props. */
export default function ScopeSheet({
  title,
  message,
  error,
  confirmButtons,
  closeTitle,
  onClose,
}) {
  return (
    <BottomSheet title={title} visible onClose={onClose}>
      <Column gap="md">
        <Text color="textMuted">{message}</Text>
        <ErrorCallout error={error} />
        {confirmButtons.map(buttonProps => (
          <Button key={buttonProps.title} variant="danger" {...buttonProps} />
        ))}
        <Button variant="outline" title={closeTitle} onPress={onClose} />
      </Column>
    </BottomSheet>
  );
}
