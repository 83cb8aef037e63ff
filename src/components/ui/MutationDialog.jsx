import { isRefused } from '../../api/client/httpClient';
import { showErrorToast } from '../../hooks/toasts';
import { useWrite } from '../../hooks/useWrite';
import Button from './Button';
import ConfirmDialog from './ConfirmDialog';

// After these errors, the dialog's own text is outdated.
const OUTDATED_CODES = ['amount_changed', 'version_conflict'];
/**
 * A ConfirmDialog that runs `mutation` with `variables`, and stays open with its error if it fails.
 * `alternative` adds a second button, with its own `confirmTitle`, `variables` and `successMessage`.
 */
export default function MutationDialog({
  mutation,
  variables,
  confirmTitle,
  confirmVariant = 'danger',
  successMessage,
  undo,
  alternative,
  closeTitle = 'Keep it',
  onClose,
  onSuccess = onClose,
  ...dialogProps
}) {
  const { startWrite, pendingWrite, isPending, error, setError } = useWrite();
  const choices = [{ confirmTitle, variables, successMessage }, alternative];
  // After a refusal of one choice, the other can still succeed.
  const canConfirm = !error || !isRefused(error) || Boolean(alternative);

  function handleError(writeError) {
    if (!OUTDATED_CODES.includes(writeError.code)) return setError(writeError);
    showErrorToast(writeError);
    onClose();
  }

  function renderChoice(choice) {
    const write = {
      title: choice.confirmTitle,
      send: () => mutation.mutateAsync(choice.variables),
      successMessage: choice.successMessage,
      undo,
      onSuccess,
      onError: handleError,
    };
    const isLoading = pendingWrite?.title === write.title;
    return (
      <Button
        key={write.title}
        title={write.title}
        variant={confirmVariant}
        requiresConnection
        loading={isLoading}
        disabled={isPending && !isLoading}
        onPress={() => startWrite(write)}
      />
    );
  }

  return (
    <ConfirmDialog
      error={error}
      // Closing cannot stop a write that has been sent.
      closeTitle={isPending ? 'Close' : closeTitle}
      onClose={onClose}
      {...dialogProps}
    >
      {canConfirm && choices.filter(Boolean).map(renderChoice)}
    </ConfirmDialog>
  );
}
