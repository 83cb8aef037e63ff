import { ActivityIndicator } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { radii, sizes } from '../../theme/metrics';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is read by screen readers. `raised` puts the icon on a round card. */
export default function IconButton({
  icon,
  label,
  color = 'text',
  raised = false,
  loading = false,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, raised && styles.raised, style]}
      {...props}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
