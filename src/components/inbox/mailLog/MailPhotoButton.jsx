import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { sizes } from '../../../theme/metrics';
import BottomSheet from '../../ui/BottomSheet';
import Icon from '../../ui/Icon';
import { PhotoInput } from '../../ui/PhotoField';
import Touchable from '../../ui/Touchable';
import { useInputFrameStyle } from '../../ui/useInputFrameStyle';

/** Shows the picked `photo` or a camera, and opens a sheet that picks or removes it. */
export default function MailPhotoButton({ photo, onChange }) {
  const frameStyle = useInputFrameStyle({ isActive: photo !== null });
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function changePhoto(newPhoto) {
    onChange(newPhoto);
    if (newPhoto) setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={photo ? 'Change photo' : 'Add photo'}
        onPress={openSheet}
        style={[frameStyle, styles.button]}
      >
        {photo ? (
          <Image source={photo.uri} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon icon={Camera} color="primary" />
        )}
      </Touchable>
      <BottomSheet
        title="Photo"
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <PhotoInput label="Photo" value={photo} onChange={changePhoto} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
