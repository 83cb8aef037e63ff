import { useState } from 'react';
import { useDeskMember } from '../../../api/accounts/deskMembers';
import {
  useMemberUsage,
  useMemberUsageEntries,
} from '../../../api/usage/deskUsage';
import Screen from '../../../components/layout/Screen';
import DeleteUsageEntryDialog from '../../../components/usage/DeleteUsageEntryDialog';
import UsageEntryList from '../../../components/usage/UsageEntryList';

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
