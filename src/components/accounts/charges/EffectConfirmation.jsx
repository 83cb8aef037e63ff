import { showErrorToast } from '../../../hooks/toasts';
import { useWrite } from '../../../hooks/useWrite';
import SubmitFooter from '../../layout/SubmitFooter';
import Text from '../../ui/Text';
import EffectPreview from './EffectPreview';
import { useChangePrice } from './useChangePrice';

/** A sheet's content that previews `change`, then runs `mutation` with `variables`. */
export default function EffectConfirmation({
  message,
  change,
  mutation,
  variables,
  confirmTitle,
  confirmVariant,
  successMessage,
  onSuccess,
  onClose,
}) {
  const { startWrite, isPending, error, setError } = useWrite();
  const price = useChangePrice({ isPending, error }, change);
  const write = {
    title: confirmTitle,
    send: () => mutation.mutateAsync(variables),
    successMessage,
    onSuccess: handleSuccess,
    onError: handleError,
  };

  function handleSuccess() {
    onClose();
    onSuccess?.();
  }

  function handleError(writeError) {
    if (writeError.code !== 'version_conflict') return setError(writeError);
    // `variables` holds the outdated version, so a retry cannot succeed.
    showErrorToast(writeError);
    onClose();
  }

  return (
    <>
      <Text color="textMuted">{message}</Text>
      <EffectPreview price={price} />
      <SubmitFooter
        title={confirmTitle}
        variant={confirmVariant}
        loading={isPending}
        error={error}
        price={price}
        onPress={() => startWrite(write)}
      />
    </>
  );
}
