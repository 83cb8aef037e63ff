import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { createStyleHook, useTheme } from '../../theme';
import { gradients } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

const GRADIENT_START = { x: 0, y: 0.2 };
const GRADIENT_END = { x: 1, y: 0.8 };
const NESTED_ARCHES_PATH =
  'M7 130V92a92 92 0 0 1 184 0v38M31 130V92a68 68 0 0 1 136 0v38M55 130V92a44 44 0 0 1 88 0v38M79 130V92a20 20 0 0 1 40 0v38';
const ARCH_STROKE_WIDTH = 13;

/** A gradient of the theme, with the motif of nested arches at its right edge. */
export default function GradientSurface({
  tone = 'brand',
  style,
  motifStyle,
  children,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.surface, tone === 'alert' && styles.alert, style]}>
      <LinearGradient
        colors={gradients[tone]}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={[styles.motif, motifStyle]}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 -7 160 137"
          preserveAspectRatio="xMaxYMax meet"
        >
          <Path
            d={NESTED_ARCHES_PATH}
            fill="none"
            stroke={colors.gradientMotif}
            strokeWidth={ARCH_STROKE_WIDTH}
          />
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
  alert: { boxShadow: shadows.alert },
  motif: {
    position: 'absolute',
    top: -spacing.gutter,
    right: 0,
    bottom: 0,
    width: '60%',
  },
}));
