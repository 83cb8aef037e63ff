import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_SIZE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

export const photoPicker = {
  /**
   * `source` is 'camera' or 'gallery'. Resolves to a JPEG that FormData accepts, or to null if the
   * user cancels. Rejects with the code 'camera_denied'; the system gallery needs no permission.
   */
  async pickPhoto(source) {
    const result =
      source === 'camera'
        ? await launchCamera()
        : await ImagePicker.launchImageLibraryAsync();
    return result.canceled ? null : convertToJpeg(result.assets[0]);
  },
};

async function launchCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted)
    throw Object.assign(new Error('Camera permission was denied'), {
      code: 'camera_denied',
    });
  return ImagePicker.launchCameraAsync();
}

async function convertToJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIZE_PIXELS) {
    context.resize(
      width >= height
        ? { width: MAX_SIZE_PIXELS }
        : { height: MAX_SIZE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return { uri: jpeg.uri, name: 'photo.jpg', type: 'image/jpeg' };
}
