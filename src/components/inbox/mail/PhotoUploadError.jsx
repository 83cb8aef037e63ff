import { getErrorMessage } from '../../../api/errorMessages';
import Button from '../../ui/Button';
import Callout from '../../ui/Callout';

/** Reports a failed `upload` mutation. Offers to resend the photo unless the server refused it. */
export default function PhotoUploadError({ upload, onSuccess }) {
  const { error } = upload;
  if (!error) return null;
  const isRefused = error.status < 500;
  return (
    <Callout
      tone="error"
      title="The photo wasn't uploaded"
      message={getErrorMessage(error)}
    >
      {!isRefused && (
        <Button
          title="Retry upload"
          variant="outline"
          compact
          requiresConnection
          onPress={() => upload.mutate(upload.variables, { onSuccess })}
        />
      )}
    </Callout>
  );
}
