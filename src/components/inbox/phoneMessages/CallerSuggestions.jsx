import { useFormContext, useWatch } from 'react-hook-form';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDayDistance } from '../../../lib/dates';
import { searchItems } from '../../../lib/search';
import { createStyleHook } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Caption from '../../ui/Caption';
import ChipRow from '../../ui/ChipRow';
import Column from '../../ui/Column';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

const MAX_SUGGESTION_COUNT = 10;

/** The `callers` who match the form's `callerName`. A tap fills that field and `callerNumber`. */
export default function CallerSuggestions({ callers, onFill }) {
  const styles = useStyles();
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

  // One row fits above the keyboard of a small phone.
  return (
    <ChipRow aria-label="Earlier callers">
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(caller => (
        <Touchable
          key={caller.name}
          style={styles.suggestion}
          onPress={() => fillCaller(caller)}
        >
          <Column style={styles.details}>
            <Text variant="rowTitle" numberOfLines={1}>
              {caller.name}
            </Text>
            {caller.number && (
              <Caption numberOfLines={1}>{caller.number}</Caption>
            )}
            <Caption>{describeCalls(caller, today)}</Caption>
          </Column>
        </Touchable>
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

const useStyles = createStyleHook(({ colors }) => ({
  suggestion: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  details: { maxWidth: sizes.maxSuggestionText },
}));
