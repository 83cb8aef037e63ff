import ConfirmDialog from '../ui/ConfirmDialog';
import { showSuccessToast } from '../ui/Toast';

/** A ConfirmDialog that runs `mutation` with `variables`, and stays open with its error if it fails. */
export default function MutationDialog({
  mutation,
  variables,
  confirmTitle,
  successMessage,
  onClose,
  onSuccess = onClose,
  ...dialogProps
}) {
  function handleSuccess() {
    showSuccessToast(successMessage);
    onSuccess();
  }

  function handleDismiss() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      error={mutation.error}
      confirmButton={{
        title: confirmTitle,
        requiresConnection: true,
        loading: mutation.isPending,
        onPress: () => mutation.mutate(variables, { onSuccess: handleSuccess }),
      }}
      dismissTitle="Keep it"
      onDismiss={handleDismiss}
      {...dialogProps}
    />
  );
}
