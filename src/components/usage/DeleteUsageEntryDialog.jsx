import { useDeleteUsageEntry } from '../../api/usage';
import { formatDate } from '../../lib/dates';
import ConfirmDialog from '../ui/ConfirmDialog';
import { showSuccessToast } from '../ui/Toast';
import { formatQuantityWithUnit } from './services';

export default function DeleteUsageEntryDialog({ entry, onClose }) {
  const deleteEntry = useDeleteUsageEntry();

  function handleDeleted() {
    showSuccessToast('Entry deleted');
    onClose();
  }

  return (
    <ConfirmDialog
      title={`Delete ${formatQuantityWithUnit(entry)} from ${formatDate(entry.occurredAt)}?`}
      message="The entry stops counting. If it was invoiced as an extra, the member gets a credit."
      error={deleteEntry.error}
      confirmButton={{
        title: 'Delete entry',
        loading: deleteEntry.isPending,
        requiresConnection: true,
        onPress: () =>
          deleteEntry.mutate(entry.id, { onSuccess: handleDeleted }),
      }}
      dismissTitle="Keep it"
      onDismiss={onClose}
    />
  );
}
