import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_SIZE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;
const JPEG_FILE = {
  format: SaveFormat.JPEG,
  name: 'photo.jpg',
  type: 'image/jpeg',
};
const PNG_FILE = {
  format: SaveFormat.PNG,
  name: 'image.png',
  type: 'image/png',
};

export const photoPicker = {
  /**
   * `source` is 'camera' or 'gallery'. Resolves to a JPEG that FormData accepts, or to null if the
   * user cancels. Rejects with the code 'camera_denied'; the system gallery needs no permission.
   * With `keepsTransparency`, the file is a PNG.
   */
  async pickPhoto(source, { keepsTransparency = false } = {}) {
    const result =
      source === 'camera'
        ? await launchCamera()
        : await ImagePicker.launchImageLibraryAsync();
    if (result.canceled) return null;
    return convertImage(
      result.assets[0],
      keepsTransparency ? PNG_FILE : JPEG_FILE,
    );
  },

  /** Resolves, once, to the photo that arrived after Android destroyed the activity behind the picker, or to null. */
  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result?.assets ? convertImage(result.assets[0], JPEG_FILE) : null;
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

async function convertImage({ uri, width, height }, { format, name, type }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIZE_PIXELS) {
    context.resize(
      width >= height
        ? { width: MAX_SIZE_PIXELS }
        : { height: MAX_SIZE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  const file = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return { uri: file.uri, name, type };
}
