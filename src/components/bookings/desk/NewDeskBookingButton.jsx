import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import Button from '../../ui/Button';
import RoomSheet from '../rooms/RoomSheet';

/** Starts a booking for a member with the choice of a room. `date` and `memberId` are optional defaults. */
export default function NewDeskBookingButton({
  date,
  memberId,
  ...buttonProps
}) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        title="New booking"
        icon={Plus}
        requiresConnection
        onPress={() => setIsSheetOpen(true)}
        {...buttonProps}
      />
      <RoomSheet
        visible={isSheetOpen}
        onSelect={room =>
          navigation.navigate('DeskRoomDay', {
            roomId: room.id,
            date,
            memberId,
          })
        }
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
