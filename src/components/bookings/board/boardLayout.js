import { countSlots } from '../../../lib/slots';
import { radii, sizes, spacing } from '../../../theme/metrics';

/** Positions a view over a column's slots from `firstIndex` to `lastIndex`. */
export function getSlotsStyle(selection) {
  return {
    position: 'absolute',
    left: 0,
    right: 0,
    top: selection.firstIndex * sizes.slot,
    height: countSlots(selection) * sizes.slot,
  };
}

/** The visible part of such a view, whose touch target stays a whole slot high. */
export const TILE_STYLE = {
  flex: 1,
  margin: spacing.xxs,
  borderRadius: radii.boardTile,
};
