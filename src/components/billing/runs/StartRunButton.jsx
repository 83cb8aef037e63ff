import { useStartBillingRun } from '../../../api/billing/deskBillingRuns';
import { useCenter } from '../../../api/dashboards/home';
import { formatMonthAndYear } from '../../../lib/dates';
import { formatMoney } from '../../../lib/money';
import { formatCount } from '../../../lib/text';
import ConfirmButton from '../../ui/ConfirmButton';

/** Asks for confirmation, starts the run, and calls `onStart` with its id. */
export default function StartRunButton({ previewQuery, request, onStart }) {
  const { currency } = useCenter();
  const startRun = useStartBillingRun();
  const { invoiceCount, total } = previewQuery.data;
  const invoiceCountText = formatCount(invoiceCount, 'invoice');
  return (
    <ConfirmButton
      title={`Issue ${invoiceCountText}`}
      loading={previewQuery.isPlaceholderData}
      dialog={{
        title: `Bill ${formatMonthAndYear(request.month)}?`,
        message: `${invoiceCountText} for ${formatMoney(total, currency)} will be issued and e-mailed. An issued invoice can be voided, not edited.`,
        mutation: startRun,
        variables: { ...request, expectedTotal: total },
        confirmTitle: 'Issue and send',
        confirmVariant: 'primary',
        closeTitle: 'Not yet',
        onSuccess: run => onStart(run?.id),
        successMessage: 'Billing has started',
      }}
    />
  );
}
