import ConfirmDialog from './ConfirmDialog';
import { showSuccessToast } from './Toast';

/** A ConfirmDialog that runs `mutation` with `variables`, and stays open with its error if it fails. */
export default function MutationDialog({
  mutation,
  variables,
  confirmTitle,
  confirmVariant = 'danger',
  successMessage,
  onClose,
  onSuccess = onClose,
  ...dialogProps
}) {
  function handleSuccess() {
    showSuccessToast(successMessage);
    onSuccess();
  }

  function handleClose() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      error={mutation.error}
      confirmButton={{
        title: confirmTitle,
        variant: confirmVariant,
        requiresConnection: true,
        loading: mutation.isPending,
        onPress: () => mutation.mutate(variables, { onSuccess: handleSuccess }),
      }}
      closeTitle="Keep it"
      onClose={handleClose}
      {...dialogProps}
    />
  );
}
