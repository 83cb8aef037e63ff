import { Pressable, StyleSheet } from 'react-native';
import { useIsOnline } from '../../stores/connectivityStore';
import { recordTap, useIsTapGuarded } from '../../stores/tapGuardStore';
import { opacities } from '../../theme/metrics';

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
  onPress,
  style,
  disabledStyle = styles.disabled,
  ...props
}) {
  const isDisabled = useIsDisabled({ disabled, requiresConnection });
  const isGuarded = useIsTapGuarded(isAction);

  function handlePress() {
    recordTap(isAction);
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled || isGuarded}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && disabledStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
