import { useCenter } from '../../../api/dashboards/home';
import { formatDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import Button from '../../ui/Button';
import Callout from '../../ui/Callout';
import SummaryCard from '../../ui/SummaryCard';

export default function BillingSummary({ preview, onOpenRun }) {
  const { currency } = useCenter();
  const { invoiceCount, total, dueDate, runningRunId } = preview;
  return (
    <>
      {runningRunId && (
        <Callout tone="info" message="This month is being billed right now.">
          <Button
            title="See progress"
            variant="outline"
            compact
            onPress={() => onOpenRun(runningRunId)}
          />
        </Callout>
      )}
      <SummaryCard
        label="Ready to issue"
        amount={total}
        currency={currency}
        caption={
          invoiceCount > 0
            ? `${formatCount(invoiceCount, 'invoice')} · due ${formatDate(dueDate)}`
            : 'Nothing left to bill'
        }
      />
    </>
  );
}
