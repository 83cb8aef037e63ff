import { useState } from 'react';
import {
  useCompanyUsage,
  useCompanyUsageEntries,
  useDeleteUsageEntry,
} from '../../../api/usage/deskUsage';
import Screen from '../../../components/layout/Screen';
import MutationDialog from '../../../components/ui/MutationDialog';
import { formatQuantityWithUnit } from '../../../components/usage/services';
import UsageEntryList from '../../../components/usage/UsageEntryList';
import { formatDate } from '../../../lib/dates';

export default function DeskUsageEntriesScreen({ route }) {
  const { companyId, month, serviceCode } = route.params;
  const [entryToDelete, setEntryToDelete] = useState(null);
  return (
    <Screen>
      <UsageEntryList
        query={useCompanyUsageEntries(companyId, month, serviceCode)}
        usage={useCompanyUsage(companyId, month).data}
        month={month}
        serviceCode={serviceCode}
        onDelete={setEntryToDelete}
      />
      {entryToDelete && (
        <DeleteUsageEntryDialog
          entry={entryToDelete}
          onClose={() => setEntryToDelete(null)}
        />
      )}
    </Screen>
  );
}

function DeleteUsageEntryDialog({ entry, onClose }) {
  const deleteEntry = useDeleteUsageEntry();

  return (
    <MutationDialog
      title={`Delete ${formatQuantityWithUnit(entry)} from ${formatDate(entry.occurredAt)}?`}
      message="The entry stops counting. If it was invoiced as an extra, the company gets a credit."
      mutation={deleteEntry}
      variables={entry.id}
      confirmTitle="Delete entry"
      successMessage="Entry deleted"
      onClose={onClose}
    />
  );
}
