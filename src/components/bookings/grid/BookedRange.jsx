import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { formatInlineTimeRange } from '../../../lib/dates';
import { countSlots } from '../../../lib/slots';
import { joinDetails } from '../../../lib/text';
import { createStyleHook, useTheme } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import ConfirmDialog from '../../ui/ConfirmDialog';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { getRangeStyle } from './gridLayout';

const LINES_PER_SLOT = 2;
const STRIPE_TILE_SIZE = 20;
// Drawn diagonally within the tile, because react-native-svg ignores `patternTransform` on iOS.
const STRIPE_PATH = 'M0 0H9L0 9Z M20 0V9L9 20H0Z';

export default function BookedRange({ range }) {
  const styles = useStyles();
  const isOwn = range.ownTitle !== null;
  if (range.blockReason !== null) return <BlockedRange range={range} />;
  return (
    <View
      style={[
        styles.range,
        styles.booking,
        isOwn && styles.ownBooking,
        getRangeStyle(range),
      ]}
    >
      {!isOwn && <Stripes />}
      <RangeLabel
        range={range}
        title={range.ownTitle ?? 'Booked'}
        color={isOwn ? 'primary' : 'textMuted'}
      />
    </View>
  );
}

/** A tap shows the whole reason, which may not fit in a short block. */
function BlockedRange({ range }) {
  const styles = useStyles();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Touchable
        style={[styles.range, getRangeStyle(range)]}
        onPress={() => setIsDialogOpen(true)}
      >
        <Stripes />
        <RangeLabel range={range} title={range.blockReason} color="textMuted" />
      </Touchable>
      {isDialogOpen && (
        <ConfirmDialog
          title={`Blocked ${formatInlineTimeRange(range)}`}
          message={range.blockReason}
          closeTitle="Close"
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

function RangeLabel({ range, title, color }) {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={countSlots(range) * LINES_PER_SLOT}
        compact
      >
        {joinDetails(title, formatInlineTimeRange(range))}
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
          width={STRIPE_TILE_SIZE}
          height={STRIPE_TILE_SIZE}
          patternUnits="userSpaceOnUse"
        >
          <Path d={STRIPE_PATH} fill={colors.divider} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  range: {
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  booking: { pointerEvents: 'none' },
  ownBooking: {
    borderWidth: sizes.border,
    borderColor: colors.accent,
    backgroundColor: colors.primaryContainer,
  },
  label: {
    minHeight: sizes.slot - spacing.xs,
    justifyContent: 'center',
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.md,
  },
}));
