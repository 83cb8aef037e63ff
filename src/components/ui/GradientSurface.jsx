import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { createStyleHook, useTheme } from '../../theme';
import { gradients } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

const GRADIENT_START = { x: 0, y: 0.2 };
const GRADIENT_END = { x: 1, y: 0.8 };
const RISING_ARCHES_PATH =
  'M0 130V92a22 22 0 0 1 44 0v38ZM56 130V58a22 22 0 0 1 44 0v72ZM112 130V22a22 22 0 0 1 44 0v108Z';

/** The brand's gradient with its motif of rising arches. */
export default function GradientSurface({
  gradient = 'full',
  style,
  motifStyle,
  children,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.surface, style]}>
      <LinearGradient
        colors={gradients[gradient]}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={[styles.motif, motifStyle]}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 156 130"
          preserveAspectRatio="xMaxYMax meet"
        >
          <Path d={RISING_ARCHES_PATH} fill={colors.gradientMotif} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ shadows }) => ({
  surface: {
    borderRadius: radii.sheet,
    padding: spacing.field,
    overflow: 'hidden',
    boxShadow: shadows.raised,
  },
  motif: {
    position: 'absolute',
    top: spacing.field,
    right: spacing.card,
    bottom: 0,
    width: '48%',
  },
}));
