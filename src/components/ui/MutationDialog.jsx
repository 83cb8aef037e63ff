import { showSuccessToast } from '../../hooks/toasts';
import Button from './Button';
import ConfirmDialog from './ConfirmDialog';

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
  alternative,
  onClose,
  onSuccess = onClose,
  ...dialogProps
}) {
  const choices = [{ confirmTitle, variables, successMessage }, alternative];

  function confirmChoice(choice) {
    mutation.mutate(choice.variables, {
      onSuccess: response => {
        if (choice.successMessage) showSuccessToast(choice.successMessage);
        onSuccess(response);
      },
    });
  }

  function handleClose() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      error={mutation.error}
      closeTitle="Keep it"
      onClose={handleClose}
      {...dialogProps}
    >
      {choices.filter(Boolean).map(choice => (
        <Button
          key={choice.confirmTitle}
          title={choice.confirmTitle}
          variant={confirmVariant}
          requiresConnection
          loading={mutation.isPending}
          onPress={() => confirmChoice(choice)}
        />
      ))}
    </ConfirmDialog>
  );
}
