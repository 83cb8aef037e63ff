import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCurrentMonth } from '../../../hooks/useCenterTime';
import { formatMonthName } from '../../../lib/dates';
import { spacing } from '../../../theme/metrics';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import ShareBar from '../../ui/ShareBar';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { formatHours } from './moneyLabels';

export default function RoomUseSection({ roomUse, month }) {
  const isCurrentMonth = useCurrentMonth() === month;
  const { rooms } = roomUse;
  if (rooms.length === 0) return null;
  return (
    <>
      <SectionLabel
        title={`Room use in ${formatMonthName(month)}${isCurrentMonth ? ' so far' : ''}`}
      />
      <RowGroup>
        {rooms.length > 1 && (
          <RoomUseRow room={{ ...roomUse, name: 'All rooms' }} month={month} />
        )}
        {rooms.map(room => (
          <RoomUseRow key={room.id} room={room} month={month} />
        ))}
      </RowGroup>
    </>
  );
}

function RoomUseRow({ room, month }) {
  const navigation = useNavigation();
  return (
    <Touchable
      style={styles.row}
      onPress={() =>
        navigation.navigate('BookedTimes', { roomId: room.id, month })
      }
    >
      <Row>
        <Column fill>
          <Text variant="rowTitle">{room.name}</Text>
          <Caption>
            {room.bookedHours} of {formatHours(room.openHours)} booked
          </Caption>
        </Column>
        <Text variant="rowTitle">{room.percent}%</Text>
      </Row>
      <ShareBar
        segments={[{ color: 'accent', fraction: room.percent / 100 }]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.card },
});
