import { useCurrentMonth } from '../../../hooks/useCenterTime';
import { formatMonthName, shiftMonth } from '../../../lib/dates';
import Field from '../../ui/Field';
import RowGroup from '../../ui/RowGroup';
import SegmentedControl from '../../ui/SegmentedControl';
import SwitchRow from '../../ui/SwitchRow';

export default function ImportOptions({ options, onChange }) {
  const month = useCurrentMonth();
  const startMonthOptions = [
    { value: 'current', label: `${formatMonthName(month)} 1` },
    { value: 'next', label: `${formatMonthName(shiftMonth(month, 1))} 1` },
  ];
  return (
    <>
      <RowGroup>
        <SwitchRow
          title="One invoice per company"
          subtitle={
            options.groupByCompany
              ? 'New rows with the same company share an invoice and an allowance'
              : 'Each person gets their own invoice'
          }
          value={options.groupByCompany}
          requiresConnection
          onChange={groupByCompany => onChange({ ...options, groupByCompany })}
        />
      </RowGroup>
      <Field label="Plans start on" hint="Unless the row has a start date.">
        <SegmentedControl
          options={startMonthOptions}
          value={options.startMonth}
          onChange={startMonth => onChange({ ...options, startMonth })}
        />
      </Field>
    </>
  );
}
