import { useStartBillingRun } from '../../../api/billing/deskBillingRuns';
import { useCenter } from '../../../api/dashboards/home';
import { buildBackgroundMessage } from '../../../hooks/useWrite';
import { formatDate, formatMonthAndYear } from '../../../lib/dates';
import { formatMoney } from '../../../lib/money';
import ConfirmButton from '../../ui/ConfirmButton';
import { formatDocumentCounts } from './runLabels';

function describeRun(preview, currency) {
  const { creditNoteCount, dueDate, invoiceCount, total } = preview;
  return [
    `${formatDocumentCounts(preview)}, ${formatMoney(total, currency)} in all, will be issued and e-mailed.`,
    invoiceCount > 0 &&
      `Payment is due ${formatDate(dueDate)}. An invoice can be voided, not edited.`,
    creditNoteCount > 0 && 'A credit note is final.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Asks for confirmation, starts the run, and calls `onStart` with its id. */
export default function StartRunButton({ previewQuery, request, onStart }) {
  const { currency } = useCenter();
  const startRun = useStartBillingRun();
  const preview = previewQuery.data;
  return (
    <ConfirmButton
      title={`Issue ${formatDocumentCounts(preview)}`}
      loading={previewQuery.isPlaceholderData}
      dialog={{
        title: `Bill ${formatMonthAndYear(request.month)}?`,
        message: describeRun(preview, currency),
        mutation: startRun,
        variables: {
          ...request,
          dueDate: preview.dueDate,
          expectedTotal: preview.total,
        },
        confirmTitle: 'Issue and send',
        confirmVariant: 'primary',
        closeTitle: 'Not yet',
        onSuccess: run => onStart(run?.id),
        successMessage: buildBackgroundMessage('Billing has started'),
      }}
    />
  );
}
