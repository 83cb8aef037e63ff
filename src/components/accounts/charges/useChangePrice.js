import { useChangePreview } from '../../../api/accounts/deskEffectPreviews';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { summarizeEffects } from './chargeLabels';

/**
 * Returns the `price` of `change` for SubmitFooter and EffectPreview. `change` is as for useChangePreview.
 * If its `data` is null, there is no price, so the button stays enabled and shows the form's errors.
 */
export function useChangePrice(change) {
  const isComplete = change.data !== null;
  const serializedChange = JSON.stringify(change);
  const isDebouncing = useDebouncedValue(serializedChange) !== serializedChange;
  const query = useChangePreview(change, {
    enabled: isComplete && !isDebouncing,
  });
  return isComplete ? { query, describe: summarizeEffects } : undefined;
}
