import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useSetProfilePhoto } from '../../../api/accounts/profile';
import { useWrite } from '../../../hooks/useWrite';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import ErrorCallout from '../../ui/ErrorCallout';
import MutationDialog from '../../ui/MutationDialog';
import PhotoSourceButtons from '../../ui/PhotoSourceButtons';

export default function ProfilePhotoSheet({ hasPhoto, onClose }) {
  const setPhoto = useSetProfilePhoto();
  const [isRemoving, setIsRemoving] = useState(false);
  const { startWrite, error } = useWrite();

  function savePhoto(photo) {
    startWrite({
      title: 'Save profile photo',
      send: () => setPhoto.mutateAsync(photo),
      successMessage: 'Photo updated',
      onSuccess: onClose,
    });
  }

  if (isRemoving) {
    return (
      <MutationDialog
        title="Remove your photo?"
        message="Others will see your initials instead."
        mutation={setPhoto}
        variables={null}
        confirmTitle="Remove it"
        successMessage="Photo removed"
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title="Profile photo" visible onClose={onClose}>
      <ErrorCallout error={error}>
        <Button
          title="Retry"
          variant="outline"
          compact
          onPress={() => savePhoto(setPhoto.variables)}
        />
      </ErrorCallout>
      {setPhoto.isPending ? (
        <Button title="Saving" variant="tonal" loading />
      ) : (
        <PhotoSourceButtons onPick={savePhoto} />
      )}
      {hasPhoto && (
        <Button
          title="Remove photo"
          variant="danger"
          icon={Trash}
          disabled={setPhoto.isPending}
          onPress={() => setIsRemoving(true)}
        />
      )}
    </BottomSheet>
  );
}
