import { Platform, Pressable, StyleSheet } from 'react-native';
import { useIsOnline } from '../../stores/connectivityStore';
import { recordTap, useIsTapGuarded } from '../../stores/tapGuardStore';
import { useTheme } from '../../theme';
import { opacities } from '../../theme/metrics';

const HAS_RIPPLE = Platform.OS === 'android';

/** The one mechanism that disables an action offline: a control sets `requiresConnection`. */
export function useIsDisabled({
  disabled = false,
  requiresConnection = false,
}) {
  const isOnline = useIsOnline();
  return disabled || (requiresConnection && !isOnline);
}

/**
 * The base of every tappable element: a button role, pressed feedback and a disabled look. An action
 * ignores the second tap of a double tap.
 */
export default function Touchable({
  disabled,
  requiresConnection = false,
  isAction = requiresConnection,
  fixedRowKey,
  onPress,
  style,
  disabledStyle = styles.disabled,
  ...props
}) {
  const { colors } = useTheme();
  const isDisabled = useIsDisabled({ disabled, requiresConnection });
  const isGuarded = useIsTapGuarded(isAction, fixedRowKey);

  function handlePress() {
    recordTap(isAction, fixedRowKey);
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled || isGuarded}
      onPress={handlePress}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        StyleSheet.flatten(style)?.borderRadius > 0 && styles.rounded,
        style,
        pressed && !HAS_RIPPLE && styles.pressed,
        isDisabled && disabledStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The ripple is a rectangle unless its view clips it.
  rounded: { overflow: 'hidden' },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
