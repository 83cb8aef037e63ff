import { LinearGradient } from 'expo-linear-gradient';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { gradients } from '../../../theme/colors';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Badge from '../../ui/Badge';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { describeRoom, formatMultiplier } from '../rooms/roomLabels';
import RoomPhoto from '../rooms/RoomPhoto';

/** The top of a room's card: its name and details over its photo. */
export default function RoomCover({ room, onPress }) {
  const multiplierLabel = formatMultiplier(room);
  return (
    <Touchable
      aria-label={joinDetails(room.name, describeRoom(room), multiplierLabel)}
      onPress={onPress}
    >
      <RoomPhoto room={room} variant="cover" />
      <LinearGradient colors={gradients.photoScrim} style={styles.scrim}>
        <Text variant="heading" color="onGradient">
          {room.name}
        </Text>
        <Row justify="space-between" gap="xs" wrap>
          <Row gap="label" style={styles.details}>
            <Icon icon={Users} size={sizes.iconSmall} color="onGradient" />
            <Text variant="caption" weight="medium" color="onGradient">
              {joinDetails(room.capacity, ...room.amenities)}
            </Text>
          </Row>
          {multiplierLabel && <Badge label={multiplierLabel} tone="primary" />}
        </Row>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scrim: {
    justifyContent: 'flex-end',
    minHeight: sizes.cardPhoto,
    paddingTop: sizes.iconHero + spacing.field,
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.sm + spacing.xxs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  details: { flexShrink: 1 },
});
