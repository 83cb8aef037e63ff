import { useNavigation, useRoute } from '@react-navigation/native';
import { useRoom } from '../../../api/bookings/rooms';
import { isNotFound } from '../../../api/client/httpClient';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { joinDetails } from '../../../lib/text';
import QueryScreen from '../../layout/QueryScreen';
import { formatCapacity } from '../rooms/roomLabels';
import RoomSchedule from './RoomSchedule';

/** The grid of the route's room. The selected range and the params other than `date` go to `confirmRouteName`. */
export default function NewBookingSchedule({
  confirmRouteName,
  showsAllowance,
}) {
  const navigation = useNavigation();
  const { date, ...params } = useRoute().params;
  const roomQuery = useRoom(params.roomId);
  const room = roomQuery.data;
  useScreenTitle(room && joinDetails(room.name, formatCapacity(room)));

  if (isNotFound(roomQuery.error)) return <QueryScreen query={roomQuery} />;
  return (
    <RoomSchedule
      roomId={params.roomId}
      initialDate={date}
      initialRange={params.range}
      showsAllowance={showsAllowance}
      onContinue={range =>
        navigation.navigate(confirmRouteName, { ...params, range })
      }
    />
  );
}
