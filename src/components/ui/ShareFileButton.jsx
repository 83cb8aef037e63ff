import { useShareFile } from '../../api/client/files';
import { showErrorToast } from '../../hooks/toasts';
import Button from './Button';

/** Downloads `file`, the variables of useShareFile, and opens the share sheet. */
export default function ShareFileButton({ file, ...buttonProps }) {
  const shareFile = useShareFile();
  return (
    <Button
      variant="tonal"
      loading={shareFile.isPending}
      requiresConnection
      onPress={() => shareFile.mutateAsync(file).catch(showErrorToast)}
      {...buttonProps}
    />
  );
}
