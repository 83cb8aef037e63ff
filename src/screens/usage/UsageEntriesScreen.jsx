import { useCurrentMember } from '../../api/dashboards/home';
import { useUsage, useUsageEntries } from '../../api/usage/usage';
import Screen from '../../components/layout/Screen';
import UsageEntryList from '../../components/usage/UsageEntryList';

export default function UsageEntriesScreen({ route }) {
  const { month, serviceCode } = route.params;
  const { isBillingContact } = useCurrentMember();
  return (
    <Screen>
      <UsageEntryList
        query={useUsageEntries(month, serviceCode)}
        usage={useUsage(month).data}
        month={month}
        serviceCode={serviceCode}
        isOwnOnly={!isBillingContact}
      />
    </Screen>
  );
}
