import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { registerOpenSheet } from '../../stores/sheetStore';
import { createStyleHook } from '../../theme';
import { READABLE_COLUMN, radii, sizes, spacing } from '../../theme/metrics';
import IconButton from './IconButton';
import Row from './Row';
import { SheetPhaseContext } from './sheetPhase';
import Text from './Text';
import { useSheetMotion } from './useSheetMotion';

/** Fits and scrolls its content. With `tall`, it fills the screen and the children scroll themselves. */
export default function BottomSheet({
  title,
  visible,
  tall = false,
  onClose,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { translateY, dragGesture } = useSheetMotion({ visible, onClose });
  const [phase, setPhase] = useState('opening');
  if (!visible && phase === 'shown') setPhase('opening');
  useEffect(() => (visible ? registerOpenSheet() : undefined), [visible]);
  const content = (
    <SheetPhaseContext value={phase}>{children}</SheetPhaseContext>
  );

  return (
    <Modal
      visible={visible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setPhase('shown')}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable
          accessible={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              tall && styles.tall,
              { paddingBottom: insets.bottom, transform: [{ translateY }] },
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Row justify="space-between">
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                  <IconButton
                    icon={X}
                    label="Close"
                    color="textMuted"
                    onPress={onClose}
                  />
                </Row>
              </View>
            </GestureDetector>
            {tall ? (
              content
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {content}
              </ScrollView>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...READABLE_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  tall: { flex: 1 },
  header: {
    paddingTop: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.sheetHandle,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
}));
