import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { sizes, spacing } from '../../../theme/metrics';
import Text from '../../ui/Text';

/** Follows the columns' `scrollX`. Screen readers skip it, because each entry names its room. */
export default function RoomNames({ rooms, columnWidth, scrollX }) {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.get() }],
  }));
  return (
    <View aria-hidden style={styles.viewport}>
      <Animated.View
        style={[styles.row, { width: rooms.length * columnWidth }, scrollStyle]}
      >
        {rooms.map(room => (
          <View key={room.id} style={[styles.cell, { width: columnWidth }]}>
            <Text
              variant="micro"
              weight="bold"
              align="center"
              numberOfLines={2}
              compact
            >
              {room.name}
            </Text>
            {!room.isBookable && (
              <Text variant="micro" color="textMuted" align="center" compact>
                Inactive
              </Text>
            )}
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { marginLeft: sizes.timeLabel, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingTop: spacing.md,
    paddingBottom: spacing.label,
  },
  cell: { paddingHorizontal: spacing.xxs },
});
