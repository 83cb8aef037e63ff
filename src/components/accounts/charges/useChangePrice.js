import { useChangePreview } from '../../../api/accounts/deskEffectPreviews';
import { useIsDebouncing } from '../../../hooks/useDebouncedValue';
import { summarizeEffects } from './chargeLabels';

/**
 * Returns the `price` of `change` for SubmitFooter and EffectPreview. `change` is as for useChangePreview,
 * and `write` as for usePreviewQuery. If `change.data` is null, there is no price, so the button stays
 * enabled and shows the form's errors.
 */
export function useChangePrice(write, change) {
  const isComplete = change.data !== null;
  const isDebouncing = useIsDebouncing(change);
  const query = useChangePreview(change, {
    enabled: isComplete && !isDebouncing,
    write,
  });
  return isComplete ? { query, describe: summarizeEffects } : undefined;
}
