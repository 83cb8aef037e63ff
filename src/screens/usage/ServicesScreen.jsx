import { useState } from 'react';
import { useCurrentMember } from '../../api/dashboards/home';
import { useNextInvoice, useUsage } from '../../api/usage/usage';
import MonthlyUsage from '../../components/usage/MonthlyUsage';
import { useCurrentMonth } from '../../hooks/useCenterTime';

export default function ServicesScreen({ navigation }) {
  const [month, setMonth] = useState(useCurrentMonth());
  const { isBillingContact } = useCurrentMember();
  const chargesQuery = useNextInvoice();
  return (
    <MonthlyUsage
      month={month}
      usageQuery={useUsage(month)}
      chargesQuery={isBillingContact ? chargesQuery : null}
      onMonthChange={setMonth}
      onOpenUsage={params => navigation.navigate('UsageEntries', params)}
    />
  );
}
