import { useFormContext, useWatch } from 'react-hook-form';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDayDistance } from '../../../lib/dates';
import { searchItems } from '../../../lib/search';
import { joinDetails } from '../../../lib/text';
import Card from '../../ui/Card';
import Chip from '../../ui/Chip';
import ChipRow from '../../ui/ChipRow';
import ListRow from '../../ui/ListRow';

const MAX_SUGGESTION_COUNT = 10;

/** The `callers` who match the form's `callerName`. A tap fills that field and `callerNumber`. */
export default function CallerSuggestions({ callers, onFill }) {
  const today = useToday();
  const { setValue } = useFormContext();
  const [name, number] = useWatch({ name: ['callerName', 'callerNumber'] });
  const matches = searchItems(callers, name, caller => [caller.name]);
  const isFilled = matches.some(
    caller => caller.name === name && (number !== '' || !caller.number),
  );
  if (isFilled || matches.length === 0) return null;

  function fillCaller(caller) {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('callerName', caller.name, options);
    setValue('callerNumber', caller.number ?? '', options);
    onFill();
  }

  if (matches.length === 1) {
    const [caller] = matches;
    return (
      <Card padded={false}>
        <ListRow
          title={caller.name}
          titleLineCount={1}
          subtitle={joinDetails(caller.number, describeCalls(caller, today))}
          trailing={null}
          onPress={() => fillCaller(caller)}
        />
      </Card>
    );
  }
  // One row fits above the keyboard of a small phone.
  return (
    <ChipRow aria-label="Earlier callers">
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(caller => (
        <Chip
          key={caller.name}
          title={caller.name}
          onPress={() => fillCaller(caller)}
        />
      ))}
    </ChipRow>
  );
}

function describeCalls({ callCount, lastCalledAt }, today) {
  const lastDay = formatDayDistance(lastCalledAt, today);
  return callCount === 1
    ? `Called ${lastDay}`
    : `${callCount} calls, last ${lastDay}`;
}
