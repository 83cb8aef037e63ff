import { View } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { radii, sizes } from '../../theme/metrics';

/** The large icon of an empty state or a result. `filled` inverts the inner disc. */
export default function IconRing({
  icon: Glyph,
  tone = 'primary',
  filled = false,
}) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { color, backgroundColor } = tones[tone];
  return (
    <View aria-hidden style={[styles.circle, styles.ring, { backgroundColor }]}>
      <View
        style={[
          styles.circle,
          styles.disc,
          filled && { backgroundColor: color },
        ]}
      >
        <Glyph color={filled ? colors.surface : color} size={sizes.iconHero} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  circle: {
    aspectRatio: 1,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { width: sizes.ringOuter, alignSelf: 'center' },
  disc: {
    width: sizes.ringInner,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
