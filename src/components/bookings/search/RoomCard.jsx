import { ScrollView } from 'react-native';
import { formatTimeRange } from '../../../lib/dates';
import { createStyleHook } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Caption from '../../ui/Caption';
import Card from '../../ui/Card';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import RoomCover from './RoomCover';

/** Shows `emptyText` without any of `freeRanges`. `onOpen` receives the range to select, if a time was tapped. */
export default function RoomCard({ room, freeRanges = [], emptyText, onOpen }) {
  const styles = useStyles();
  return (
    <Card padded={false}>
      <RoomCover room={room} onPress={onOpen} />
      <ScrollView
        // Resets the scroll position when FlashList recycles the card.
        key={room.id}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.times}
      >
        {freeRanges.map(range => (
          <Touchable
            key={range.start}
            aria-label={`${formatTimeRange(range)} in ${room.name}`}
            onPress={() => onOpen(range.initialRange)}
            style={styles.time}
          >
            <Text variant="caption" weight="semibold" color="primary">
              {formatTimeRange(range)}
            </Text>
          </Touchable>
        ))}
        {freeRanges.length === 0 && <Caption>{emptyText}</Caption>}
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  times: {
    alignItems: 'center',
    gap: spacing.label,
    // The card keeps its height while the times load.
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  time: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.accent,
  },
}));
