import { showErrorToast } from '../../hooks/toasts';
import { useWrite } from '../../hooks/useWrite';
import Button from './Button';

/** A Button that runs `mutation` with `variables` without asking first. `undo` sends the reverse write. */
export default function MutationButton({
  mutation,
  variables,
  successMessage,
  undo,
  ...buttonProps
}) {
  const { startWrite } = useWrite();
  const write = {
    title: buttonProps['aria-label'] ?? buttonProps.title,
    send: () => mutation.mutateAsync(variables),
    successMessage,
    undo,
    onError: showErrorToast,
  };
  return (
    <Button
      requiresConnection
      // FlashList reuses a row, with its state, for another item.
      loading={mutation.isPending && mutation.variables === variables}
      onPress={() => startWrite(write)}
      {...buttonProps}
    />
  );
}
