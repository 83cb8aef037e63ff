import { ActivityIndicator } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { opacities, radii, sizes, spacing } from '../../theme/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable, { useIsDisabled } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  tonal: 'primary',
  outline: 'text',
  text: 'primary',
  danger: 'error',
  inverse: 'brand',
  inverseAlert: 'brandAlert',
};

/** `children` follow the title. While `loading`, the button shows a spinner and ignores taps. */
export default function Button({
  title,
  variant = 'primary',
  compact = false,
  icon,
  loading = false,
  disabled,
  requiresConnection,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isDisabled = useIsDisabled({ disabled, requiresConnection });
  const isMuted = isDisabled && variant === 'primary';
  const color = isMuted ? 'textMuted' : CONTENT_COLORS[variant];

  return (
    <Touchable
      // Without a label, Android keeps "busy" as the button's description after loading.
      aria-label={title}
      aria-busy={loading}
      disabled={isDisabled || loading}
      isAction={requiresConnection || variant === 'danger'}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      disabledStyle={isDisabled && (isMuted ? styles.muted : styles.faded)}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!loading && icon && <Icon icon={icon} color={color} />}
      <Text
        variant={compact ? 'label' : 'button'}
        weight="bold"
        color={color}
        align="center"
      >
        {title}
      </Text>
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.field,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.input,
  },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.raised },
  tonal: { backgroundColor: colors.primaryContainer },
  outline: {
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
  danger: { backgroundColor: colors.errorContainer },
  inverse: { backgroundColor: colors.onGradient },
  inverseAlert: { backgroundColor: colors.onGradient },
  muted: { backgroundColor: colors.surfaceMuted, boxShadow: 'none' },
  faded: { opacity: opacities.disabled },
}));
