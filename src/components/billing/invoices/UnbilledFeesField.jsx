import { useWatch } from 'react-hook-form';
import { formatAbsoluteMoney, isNegativeAmount } from '../../../lib/money';
import SwitchField from '../../ui/SwitchField';

function describeFees({ missingPlanFee, missingFeeAmount, currency }) {
  if (!missingPlanFee)
    return 'None are left to invoice for this company and month';
  const amount = formatAbsoluteMoney(missingFeeAmount, currency);
  return isNegativeAmount(missingFeeAmount)
    ? `${amount} before tax is owed back on plans and monthly items`
    : `${amount} before tax in plans and monthly items`;
}

/** The `includePlanFee` value of the invoice form, offered while the company has unbilled fees. */
export default function UnbilledFeesField({ preview }) {
  const isIncluded = useWatch({ name: 'includePlanFee' });
  if (!preview?.missingPlanFee && !isIncluded) return null;
  return (
    <SwitchField
      name="includePlanFee"
      label="Add the unbilled fees"
      describeValue={() => preview && describeFees(preview)}
    />
  );
}
