import { useFormField } from '../../../hooks/useFormField';
import { capitalizeText } from '../../../lib/text';
import Chip from '../../ui/Chip';
import Field from '../../ui/Field';
import Row from '../../ui/Row';
import { WEEKDAYS } from './centerSchema';

const LABEL = 'Closed on';

export default function ClosedWeekdaysField() {
  const { field, fieldState } = useFormField(
    'closedWeekdays',
    LABEL,
    weekdays => weekdays.map(capitalizeText).join(', '),
  );
  const isClosed = weekday => field.value.includes(weekday);

  function toggleWeekday(toggledWeekday) {
    field.onChange(
      WEEKDAYS.filter(weekday =>
        weekday === toggledWeekday ? !isClosed(weekday) : isClosed(weekday),
      ),
    );
  }

  return (
    <Field
      label={LABEL}
      optional
      hint="Members can't book rooms on these days, but staff can. Existing bookings stay."
      error={fieldState.error}
    >
      <Row wrap>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            aria-label={`${LABEL} ${capitalizeText(weekday)}`}
            aria-checked={isClosed(weekday)}
            title={capitalizeText(weekday.slice(0, 3))}
            isSelected={isClosed(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}
