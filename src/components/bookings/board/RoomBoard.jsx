import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { getSlotOffset } from '../../../lib/slots';
import { useNow } from '../../../stores/clockStore';
import { sizes, spacing } from '../../../theme/metrics';
import Card from '../../ui/Card';
import HourLines from './HourLines';
import NowLine from './NowLine';
import RoomColumn from './RoomColumn';
import RoomNames from './RoomNames';

const SLOTS_VISIBLE_BEFORE_NOW = 3;
// In viewport widths: the visible columns, and as many on each side.
const WINDOW_SIZE = 3;

/** A day's rooms by time. The hours and the room names stay in view, and only nearby columns are mounted. */
export default function RoomBoard({
  board,
  isDayBookable,
  onRefresh,
  onBookingPress,
}) {
  const now = useNow();
  const scrollRef = useRef(null);
  const refreshControl = useRefreshControl(onRefresh);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollX.set(contentOffset.x);
  });
  const [cardWidth, setCardWidth] = useState(0);
  const columnWidth = Math.max(
    sizes.minBoardColumn,
    (cardWidth - sizes.timeLabel) / board.rooms.length,
  );
  const nowOffset = getSlotOffset(board.slots, now);
  const showsNow = nowOffset >= 0 && nowOffset <= board.slots.length;

  function scrollToNow() {
    const firstIndex = Math.floor(nowOffset) - SLOTS_VISIBLE_BEFORE_NOW;
    if (showsNow && firstIndex > 0)
      scrollRef.current.scrollTo({
        y: firstIndex * sizes.slot,
        animated: false,
      });
  }

  return (
    <Card
      padded={false}
      style={styles.card}
      onLayout={({ nativeEvent }) => setCardWidth(nativeEvent.layout.width)}
    >
      <RoomNames
        rooms={board.rooms}
        columnWidth={columnWidth}
        scrollX={scrollX}
      />
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        onContentSizeChange={scrollToNow}
      >
        <View>
          <HourLines slots={board.slots} />
          <Animated.FlatList
            horizontal
            data={board.rooms}
            renderItem={({ item: room }) => (
              <RoomColumn
                board={board}
                room={room}
                width={columnWidth}
                isBookable={isDayBookable && room.isBookable}
                onBookingPress={onBookingPress}
              />
            )}
            getItemLayout={(_, index) => ({
              index,
              length: columnWidth,
              offset: index * columnWidth,
            })}
            initialNumToRender={5}
            maxToRenderPerBatch={3}
            windowSize={WINDOW_SIZE}
            bounces={false}
            onScroll={handleScroll}
            style={styles.columns}
          />
          {showsNow && <NowLine slotOffset={nowOffset} />}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  // The first and the last hour label extend beyond their lines.
  content: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  columns: { marginLeft: sizes.timeLabel },
});
