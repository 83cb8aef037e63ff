import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';
import { useBottomBarStore } from '../../stores/bottomBarStore';
import { createStyleHook } from '../../theme';
import { READABLE_COLUMN, radii, sizes, spacing } from '../../theme/metrics';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const NO_ANIMATION = { type: 'timing', duration: 0 };
const TOAST_TYPES = {
  success: ({ text1, props }) => (
    <ToastCard icon={CircleCheck} message={text1} onUndo={props.onUndo} />
  ),
  error: ({ text1 }) => <ToastCard icon={CircleAlert} message={text1} />,
};

export default function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const keyboardHeight = useKeyboardState(state => state.height);
  const barHeight = useBottomBarStore(state => state.height);
  // The host moves, because a visible toast keeps the `bottomOffset` with which it appeared.
  const bottom =
    Math.max(keyboardHeight, insets.bottom) +
    Math.max(barHeight - insets.bottom, 0);
  return (
    <View style={[StyleSheet.absoluteFill, styles.host, { bottom }]}>
      <ToastMessage
        config={TOAST_TYPES}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        position="bottom"
        bottomOffset={spacing.md}
        // The library avoids the keyboard only on iOS, and ignores a footer above it.
        avoidKeyboard={false}
      />
    </View>
  );
}

function ToastCard({ icon, message, onUndo }) {
  const styles = useStyles();

  function handleUndo() {
    ToastMessage.hide();
    onUndo();
  }

  return (
    <Row style={styles.card}>
      <Icon icon={icon} color="background" />
      <Text variant="label" color="background">
        {message}
      </Text>
      {onUndo && (
        <Touchable requiresConnection onPress={handleUndo} style={styles.undo}>
          <Text variant="label" weight="bold" color="background">
            Undo
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // A hidden toast is translated below its host.
  host: { overflow: 'hidden', pointerEvents: 'box-none' },
  card: {
    maxWidth: READABLE_COLUMN.maxWidth,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
  // Fills the card's padding, for a full touch target.
  undo: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    marginLeft: spacing.xs,
    marginRight: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderLeftWidth: sizes.border,
    borderLeftColor: colors.textMuted,
  },
}));
