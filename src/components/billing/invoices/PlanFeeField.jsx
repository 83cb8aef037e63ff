import { useController, useFormContext } from 'react-hook-form';
import { formatMonthName } from '../../../lib/dates';
import { formatMoney } from '../../../lib/money';
import RowGroup from '../../ui/RowGroup';
import SwitchRow from '../../ui/SwitchRow';

function describeFee({ missingPlanFee: fee, currency }) {
  if (!fee) return 'None is due for this member and month';
  return `${fee.description}, ${formatMoney(fee.amount, currency)}. ${formatMonthName(fee.month)} isn't invoiced yet.`;
}

/** The `includePlanFee` value of the invoice form, offered while the month's fee is not invoiced. */
export default function PlanFeeField({ preview }) {
  const { getValues, setValue } = useFormContext();
  const { field } = useController({ name: 'includePlanFee' });

  if (!preview?.missingPlanFee && !field.value) return null;

  function handleChange(isIncluded) {
    field.onChange(isIncluded);
    if (!isIncluded) return;
    // The fee can be the whole invoice, so a blank line must not fail validation.
    setValue(
      'lines',
      getValues('lines').filter(line => line.description || line.unitPrice),
    );
  }

  return (
    <RowGroup>
      <SwitchRow
        title="Add the plan fee"
        subtitle={preview && describeFee(preview)}
        value={field.value}
        onChange={handleChange}
      />
    </RowGroup>
  );
}
