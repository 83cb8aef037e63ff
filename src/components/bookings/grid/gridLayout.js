import { countSlots } from '../../../lib/slots';
import { sizes, spacing } from '../../../theme/metrics';

// At least half a touch target, so that a handle at the first slot stays inside the card.
export const GRID_TOP_PADDING = spacing.lg;

/** Positions a view over the slots from `firstIndex` to `lastIndex`. */
export function getRangeStyle(indexRange) {
  return {
    position: 'absolute',
    left: sizes.timeLabel,
    right: 0,
    top: indexRange.firstIndex * sizes.slot + spacing.xxs,
    height: countSlots(indexRange) * sizes.slot - spacing.xxs - sizes.border,
  };
}
