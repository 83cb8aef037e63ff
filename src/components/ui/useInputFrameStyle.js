import { createStyleHook } from '../../theme';
import { radii, sizes } from '../../theme/metrics';

/** Returns the border and background that inputs, pickers and choice tiles share. */
export function useInputFrameStyle({ isActive = false, hasError = false }) {
  const styles = useStyles();
  return [styles.frame, isActive && styles.active, hasError && styles.invalid];
}

// An inset shadow thickens the border without moving the content.
function buildHighlight(color) {
  return {
    borderColor: color,
    boxShadow: `inset 0 0 0 ${sizes.border}px ${color}`,
  };
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    minHeight: sizes.input,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  active: buildHighlight(colors.primary),
  invalid: buildHighlight(colors.error),
}));
