import { useDeleteUsageEntry } from '../../api/usage/deskUsage';
import { formatDate } from '../../lib/dates';
import MutationDialog from '../ui/MutationDialog';
import { formatQuantityWithUnit } from './services';

export default function DeleteUsageEntryDialog({ entry, onClose }) {
  const deleteEntry = useDeleteUsageEntry();

  return (
    <MutationDialog
      title={`Delete ${formatQuantityWithUnit(entry)} from ${formatDate(entry.occurredAt)}?`}
      message="The entry stops counting. If it was invoiced as an extra, the member gets a credit."
      mutation={deleteEntry}
      variables={entry.id}
      confirmTitle="Delete entry"
      successMessage="Entry deleted"
      onClose={onClose}
    />
  );
}
