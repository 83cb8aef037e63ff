import { Image } from 'expo-image';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import {
  setRecoveredPhoto,
  useRecoveredPhotoStore,
} from '../../stores/recoveredPhotoStore';
import { radii, sizes } from '../../theme/metrics';
import Button from './Button';
import IconButton from './IconButton';
import Row from './Row';

/** Offers the recovered photo, if there is one. */
export default function RecoveredPhotoRow({ onPick, ...buttonProps }) {
  const { photo } = useRecoveredPhotoStore();
  if (!photo) return null;

  function pickPhoto() {
    setRecoveredPhoto(null);
    onPick(photo);
  }

  return (
    <Row>
      <Image source={photo.uri} alt="Your last photo" style={styles.photo} />
      <Button
        title="Use this photo"
        variant="tonal"
        onPress={pickPhoto}
        style={styles.button}
        {...buttonProps}
      />
      <IconButton
        icon={Trash}
        label="Discard this photo"
        onPress={() => setRecoveredPhoto(null)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.input,
  },
  button: { flex: 1 },
});
