import { useState } from 'react';
import { useUsageEntries } from '../../api/usage/usage';
import QueryList from '../../components/layout/QueryList';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/ui/EmptyState';
import DeleteUsageEntryDialog from '../../components/usage/DeleteUsageEntryDialog';
import MemberServiceCard from '../../components/usage/MemberServiceCard';
import { SERVICES } from '../../components/usage/services';
import UsageEntryRow from '../../components/usage/UsageEntryRow';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import { formatMonthName } from '../../lib/dates';
import { formatMonthAndYear } from '../../lib/months';

/** With a `member` parameter, this is the staff's view of that member. */
export default function UsageEntriesScreen({ route }) {
  const { serviceCode, month, member } = route.params;
  const { name, icon } = SERVICES[serviceCode];
  const entriesQuery = useUsageEntries(route.params);
  const [entryToDelete, setEntryToDelete] = useState(null);
  useScreenTitle(formatMonthAndYear(month));

  return (
    <Screen>
      <QueryList
        query={entriesQuery}
        header={<MemberServiceCard {...route.params} />}
        getSectionTitle={() =>
          member ? `Used by ${member.name}` : 'What you used'
        }
        renderItem={entry => (
          <UsageEntryRow entry={entry} onDelete={member && setEntryToDelete} />
        )}
        emptyState={
          <EmptyState
            icon={icon}
            title={`No ${name.toLowerCase()} in ${formatMonthName(month)}`}
            message="Everything that counts toward this allowance is listed here."
          />
        }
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
