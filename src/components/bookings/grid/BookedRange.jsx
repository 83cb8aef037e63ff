import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Pattern, Rect, Svg } from 'react-native-svg';
import { formatTimeRange } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { createStyleHook, useTheme } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Text from '../../ui/Text';
import { getRangeStyle } from './gridLayout';

export default function BookedRange({ range }) {
  const styles = useStyles();
  const isOwn = range.ownTitle !== null;
  return (
    <View
      style={[styles.block, isOwn && styles.ownBlock, getRangeStyle(range)]}
    >
      {!isOwn && <Stripes />}
      <Text
        variant="caption"
        weight="semibold"
        color={isOwn ? 'primary' : 'textMuted'}
        numberOfLines={1}
        compact
        style={styles.label}
      >
        {joinDetails(
          range.ownTitle ?? range.blockReason ?? 'Booked',
          formatTimeRange(range),
        )}
      </Text>
    </View>
  );
}

function Stripes() {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={spacing.card}
          height={spacing.card}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(45)"
        >
          <Rect
            width={spacing.label}
            height={spacing.card}
            fill={colors.divider}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  block: {
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
    pointerEvents: 'none',
  },
  ownBlock: {
    borderWidth: sizes.border,
    borderColor: colors.accent,
    backgroundColor: colors.primaryContainer,
  },
  label: { marginTop: spacing.md, marginHorizontal: spacing.md },
}));
