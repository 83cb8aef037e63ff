import { useState } from 'react';
import { showErrorToast } from '../../../hooks/toasts';
import { useWrite } from '../../../hooks/useWrite';
import SubmitFooter from '../../layout/SubmitFooter';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import Text from '../../ui/Text';
import EffectPreview from './EffectPreview';
import { useChangePrice } from './useChangePrice';

/** A Button that shows the effect of a write in a sheet, and sends it from there. `sheet` holds EffectSheet's props. */
export default function EffectButton({ sheet, ...buttonProps }) {
  // Captured when the sheet opens, so that a refetch cannot change what is being confirmed.
  const [openSheet, setOpenSheet] = useState(null);
  return (
    <>
      <Button
        requiresConnection
        onPress={() => setOpenSheet(sheet)}
        {...buttonProps}
      />
      {openSheet && (
        <EffectSheet onClose={() => setOpenSheet(null)} {...openSheet} />
      )}
    </>
  );
}

/** Previews `change`, then runs `mutation` with `variables`. */
function EffectSheet({
  title,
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
  const price = useChangePrice(change);
  const { startWrite, isPending, error, setError } = useWrite();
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
    <BottomSheet title={title} visible onClose={onClose}>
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
    </BottomSheet>
  );
}
