import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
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
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([fadeTo(opacities.disabled), fadeTo(1)]),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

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
