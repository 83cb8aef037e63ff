import { useState } from 'react';
import BillingProgress from '../../../components/billing/runs/BillingProgress';
import BillingReview from '../../../components/billing/runs/BillingReview';
import MonthStepper from '../../../components/ui/MonthStepper';
import { useToday } from '../../../hooks/useCenterTime';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { getMonthPart } from '../../../lib/dates';
import { formatMonthAndYear, shiftMonth } from '../../../lib/months';

export default function BillingRunScreen() {
  const currentMonth = getMonthPart(useToday());
  const [month, setMonth] = useState(currentMonth);
  const [runId, setRunId] = useState(null);
  useScreenTitle(`Bill ${formatMonthAndYear(month)}`);

  if (runId) return <BillingProgress runId={runId} />;
  return (
    <BillingReview
      key={month}
      month={month}
      header={
        <MonthStepper
          month={month}
          minMonth={shiftMonth(currentMonth, -1)}
          maxMonth={shiftMonth(currentMonth, 1)}
          caption="Plan fees, plus extras so far"
          onChange={setMonth}
        />
      }
      onOpenRun={setRunId}
    />
  );
}
