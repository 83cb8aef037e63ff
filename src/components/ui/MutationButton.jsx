import { showErrorToast, showSuccessToast } from '../../hooks/toasts';
import Button from './Button';

/** Reports the result in a toast, even if the caller has unmounted before the response arrives. */
export function runMutation(mutation, variables, successMessage) {
  mutation
    .mutateAsync(variables)
    .then(() => showSuccessToast(successMessage), showErrorToast);
}

/** A Button that runs `mutation` with `variables`, without asking first. */
export default function MutationButton({
  mutation,
  variables,
  successMessage,
  ...buttonProps
}) {
  return (
    <Button
      requiresConnection
      // FlashList reuses a row, with its state, for another item.
      loading={mutation.isPending && mutation.variables === variables}
      onPress={() => runMutation(mutation, variables, successMessage)}
      {...buttonProps}
    />
  );
}
