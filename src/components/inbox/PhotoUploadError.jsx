import { getErrorMessage } from '../../api/errorMessages';
import Button from '../ui/Button';
import Callout from '../ui/Callout';

/** Reports a failed `upload` mutation, and offers to send the same photo again. */
export default function PhotoUploadError({ upload, onSuccess }) {
  const { error } = upload;
  if (!error) return null;
  return (
    <Callout
      tone="error"
      title="The photo wasn't uploaded"
      message={
        error.code === 'body_too_large'
          ? 'That photo is larger than 15 MB.'
          : getErrorMessage(error)
      }
    >
      <Button
        title="Retry upload"
        variant="outline"
        compact
        requiresConnection
        onPress={() => upload.mutate(upload.variables, { onSuccess })}
      />
    </Callout>
  );
}
