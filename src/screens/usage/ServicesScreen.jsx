import { useState } from 'react';
import { useNextInvoice, useUsage } from '../../api/usage/usage';
import MonthlyUsage from '../../components/usage/MonthlyUsage';
import { useCurrentMonth } from '../../hooks/useCenterTime';

export default function ServicesScreen({ navigation }) {
  const [month, setMonth] = useState(useCurrentMonth());
  return (
    <MonthlyUsage
      month={month}
      usageQuery={useUsage(month)}
      chargesQuery={useNextInvoice()}
      onMonthChange={setMonth}
      onOpenUsage={params => navigation.navigate('UsageEntries', params)}
    />
  );
}
