import { useState } from 'react';
import { useStartBillingRun } from '../../../api/billing/deskBillingRuns';
import { useCenter } from '../../../api/dashboards/home';
import { formatMonthAndYear } from '../../../lib/dates';
import { formatMoney } from '../../../lib/money';
import { formatCount } from '../../../lib/text';
import Button from '../../ui/Button';
import ConfirmDialog from '../../ui/ConfirmDialog';

/** Asks for confirmation, starts the run, and calls `onStart` with its id. */
export default function StartRunButton({ previewQuery, request, onStart }) {
  const { currency } = useCenter();
  const startRun = useStartBillingRun();
  const [isConfirming, setIsConfirming] = useState(false);
  const { invoiceCount, total } = previewQuery.data;
  const invoiceCountText = formatCount(invoiceCount, 'invoice');
  return (
    <>
      <Button
        title={`Issue ${invoiceCountText}`}
        loading={previewQuery.isPlaceholderData}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Bill ${formatMonthAndYear(request.month)}?`}
          message={`${invoiceCountText} for ${formatMoney(total, currency)} will be issued and e-mailed. An issued invoice can be voided, not edited.`}
          error={startRun.error}
          confirmButton={{
            title: 'Issue and send',
            variant: 'primary',
            loading: startRun.isPending,
            requiresConnection: true,
            onPress: () =>
              startRun.mutate(request, { onSuccess: run => onStart(run.id) }),
          }}
          closeTitle="Not yet"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
