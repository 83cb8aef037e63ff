import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { photoPicker } from '../../../src/device/photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const resize = jest.fn();
const saveAsync = jest.fn(async () => ({ uri: 'file:///converted.jpg' }));

function buildPickerResult(size = { width: 800, height: 600 }) {
  return {
    canceled: false,
    assets: [{ uri: 'file:///original.heic', ...size }],
  };
}

beforeEach(() => {
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ saveAsync }),
  });
});

it('converts a gallery photo to an uploadable JPEG', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult());

  const photo = await photoPicker.pickPhoto('gallery');

  expect(saveAsync).toHaveBeenCalledWith(
    expect.objectContaining({ format: 'jpeg' }),
  );
  expect(photo).toEqual({
    uri: 'file:///converted.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it.each([
  [{ width: 4032, height: 3024 }, [[{ width: 1600 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 1600 }]]],
  [{ width: 1600, height: 1200 }, []],
])(
  'limits the longer side of %j to 1,600 pixels',
  async (size, expectedCalls) => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(
      buildPickerResult(size),
    );

    await photoPicker.pickPhoto('gallery');

    expect(resize.mock.calls).toEqual(expectedCalls);
  },
);

it('resolves to null when the user cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });

  expect(await photoPicker.pickPhoto('gallery')).toBeNull();
});

it('takes a photo once the camera is allowed', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  ImagePicker.launchCameraAsync.mockResolvedValue(buildPickerResult());

  expect(await photoPicker.pickPhoto('camera')).toMatchObject({
    uri: 'file:///converted.jpg',
  });
});

it('rejects without opening the camera when permission is denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  });

  await expect(photoPicker.pickPhoto('camera')).rejects.toMatchObject({
    code: 'camera_denied',
  });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('converts to PNG with keepsTransparency', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult());

  await photoPicker.pickPhoto('gallery', { keepsTransparency: true });

  expect(saveAsync).toHaveBeenCalledWith(
    expect.objectContaining({ format: 'png' }),
  );
});

it('recovers a photo that arrived after the activity was destroyed', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(buildPickerResult());

  expect(await photoPicker.recoverPhoto()).toMatchObject({
    uri: 'file:///converted.jpg',
  });
});

it('recovers nothing without a pending result', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await photoPicker.recoverPhoto()).toBeNull();
});
