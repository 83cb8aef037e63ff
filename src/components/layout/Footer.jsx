import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastClearance } from '../../hooks/useToastClearance';
import { createStyleHook } from '../../theme';
import { READABLE_COLUMN, radii, sizes, spacing } from '../../theme/metrics';

/** The bar at the bottom of a screen. `onHeightChange` gets its height above the safe area. */
export default function Footer({ onHeightChange, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentered = useWindowDimensions().width > READABLE_COLUMN.maxWidth;
  const updateToastClearance = useToastClearance();

  function handleLayout(event) {
    updateToastClearance(event);
    onHeightChange?.(event.nativeEvent.layout.height - insets.bottom);
  }

  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.footer,
        isCentered && styles.centered,
        { paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  centered: {
    borderTopWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.tabBar,
  },
}));
