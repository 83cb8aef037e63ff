import { useState } from 'react';
import { useDeskMember } from '../../../api/accounts/deskMembers';
import {
  useDeleteUsageEntry,
  useMemberUsage,
  useMemberUsageEntries,
} from '../../../api/usage/deskUsage';
import Screen from '../../../components/layout/Screen';
import MutationDialog from '../../../components/ui/MutationDialog';
import { formatQuantityWithUnit } from '../../../components/usage/services';
import UsageEntryList from '../../../components/usage/UsageEntryList';
import { formatDate } from '../../../lib/dates';

export default function DeskUsageEntriesScreen({ route }) {
  const { memberId, month, serviceCode } = route.params;
  const member = useDeskMember(memberId).data;
  const [entryToDelete, setEntryToDelete] = useState(null);
  return (
    <Screen>
      <UsageEntryList
        query={useMemberUsageEntries(memberId, month, serviceCode)}
        usage={useMemberUsage(memberId, month).data}
        month={month}
        serviceCode={serviceCode}
        title={`Used by ${member?.name ?? 'this member'}`}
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
      message="The entry stops counting. If it was invoiced as an extra, the member gets a credit."
      mutation={deleteEntry}
      variables={entry.id}
      confirmTitle="Delete entry"
      successMessage="Entry deleted"
      onClose={onClose}
    />
  );
}
