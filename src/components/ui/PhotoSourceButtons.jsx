import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useDeviceServices } from '../../contexts/deviceServices';
import Button from './Button';
import CellRow from './CellRow';
import Column from './Column';
import ErrorCallout from './ErrorCallout';
import RecoveredPhotoRow from './RecoveredPhotoRow';

/** Calls `onPick` with a photo that has a `uri` and can be uploaded. */
export default function PhotoSourceButtons({ onPick, ...buttonProps }) {
  const { photoPicker } = useDeviceServices();
  const [error, setError] = useState(null);

  function pickPhoto(source) {
    setError(null);
    photoPicker
      .pickPhoto(source)
      .then(photo => photo && onPick(photo), setError);
  }

  return (
    <Column gap="md">
      <RecoveredPhotoRow onPick={onPick} {...buttonProps} />
      <CellRow>
        <Button
          title="Camera"
          variant="outline"
          icon={Camera}
          onPress={() => pickPhoto('camera')}
          {...buttonProps}
        />
        <Button
          title="Gallery"
          variant="outline"
          icon={Images}
          onPress={() => pickPhoto('gallery')}
          {...buttonProps}
        />
      </CellRow>
      <ErrorCallout error={error} />
    </Column>
  );
}
