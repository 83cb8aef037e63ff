import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useLayoutEffect } from 'react';
import { useRoom } from '../../../api/bookings/rooms';
import { createStyleHook } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { formatCapacity } from './roomLabels';

/** Puts the room's name and capacity in the stack's header. */
export function useRoomHeader(roomId) {
  const room = useRoom(roomId).data;
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (!room) return;
    navigation.setOptions({
      title: room.name,
      headerRight: () => <CapacityChip room={room} />,
    });
  }, [navigation, room]);
}

function CapacityChip({ room }) {
  const styles = useStyles();
  return (
    <Row
      accessible
      aria-label={formatCapacity(room)}
      gap="label"
      style={styles.chip}
    >
      <Icon icon={Users} size={sizes.iconSmall} />
      <Text variant="label" color="textMuted" compact>
        {room.capacity}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.label,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
