import { useState } from 'react';
import BillingProgress from '../../../components/billing/runs/BillingProgress';
import BillingReview from '../../../components/billing/runs/BillingReview';
import { useExclusions } from '../../../components/billing/runs/useExclusions';
import MonthStepper from '../../../components/ui/MonthStepper';
import { useCurrentMonth } from '../../../hooks/useCenterTime';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { formatMonthAndYear, shiftMonth } from '../../../lib/dates';

export default function BillingRunScreen() {
  const currentMonth = useCurrentMonth();
  const [month, setMonth] = useState(currentMonth);
  const [runId, setRunId] = useState(null);
  const exclusions = useExclusions(month);
  useScreenTitle(`Bill ${formatMonthAndYear(month)}`);

  if (runId) return <BillingProgress runId={runId} />;
  return (
    <BillingReview
      key={month}
      exclusions={exclusions}
      month={month}
      header={
        <MonthStepper
          month={month}
          minMonth={shiftMonth(currentMonth, -1)}
          maxMonth={shiftMonth(currentMonth, 1)}
          caption="Fees, plus extras so far"
          onChange={setMonth}
        />
      }
      onOpenRun={setRunId}
    />
  );
}
