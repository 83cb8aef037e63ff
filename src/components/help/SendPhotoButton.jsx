import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAddTicketPhoto } from '../../api/help/tickets';
import { runWrite } from '../../hooks/useWrite';
import BottomSheet from '../ui/BottomSheet';
import IconButton from '../ui/IconButton';
import PhotoSourceButtons from '../ui/PhotoSourceButtons';

export default function SendPhotoButton({ ticketId }) {
  const addPhoto = useAddTicketPhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function sendPhoto(photo) {
    setIsSheetOpen(false);
    runWrite({
      title: 'Send photo',
      send: () => addPhoto.mutateAsync({ ticketId, photo }),
    });
  }

  return (
    <>
      <IconButton
        icon={Camera}
        label="Add a photo"
        color="primary"
        requiresConnection
        loading={addPhoto.isPending}
        onPress={openSheet}
      />
      <BottomSheet
        title="Send a photo"
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <PhotoSourceButtons onPick={sendPhoto} />
      </BottomSheet>
    </>
  );
}
