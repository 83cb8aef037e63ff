import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyleHook } from '../../theme';
import { opacities, radii, sizes, spacing } from '../../theme/metrics';
import Column from './Column';
import Row from './Row';
import RowGroup from './RowGroup';

const PULSE_DURATION_MS = 700;

/** A pulsing placeholder: one block for each of `blockHeights`, then a card of `rowCount` rows. */
export default function Skeleton({ blockHeights = [], rowCount = 0 }) {
  const styles = useStyles();
  const opacity = usePulseOpacity();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, { opacity }]}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.shape, { height }]} />
      ))}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <View style={[styles.shape, styles.tile]} />
            <Column fill gap="sm">
              <View style={[styles.shape, styles.titleLine]} />
              <View style={[styles.shape, styles.captionLine]} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

function usePulseOpacity() {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(opacities.disabled, {
      duration: PULSE_DURATION_MS,
    });
    opacity.set(withRepeat(fade, Infinity, true));
  }, [opacity]);
  return opacity;
}

const useStyles = createStyleHook(({ colors }) => ({
  skeleton: { gap: spacing.md },
  shape: { backgroundColor: colors.divider, borderRadius: radii.card },
  row: { padding: spacing.card },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.input,
  },
  titleLine: { width: '55%', height: spacing.md },
  captionLine: { width: '80%', height: spacing.sm },
}));
