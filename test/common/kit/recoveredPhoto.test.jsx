import { screen } from '@testing-library/react-native';
import PhotoSourceButtons from '../../../src/components/ui/PhotoSourceButtons';
import { useRecoveredPhotoListener } from '../../../src/listeners/useRecoveredPhotoListener';
import { useRecoveredPhotoStore } from '../../../src/stores/recoveredPhotoStore';
import { renderScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const PHOTO = { uri: 'file:///parcel.jpg' };
const onPick = jest.fn();

function PhotoScreen() {
  useRecoveredPhotoListener();
  return <PhotoSourceButtons onPick={onPick} />;
}

beforeEach(async () => {
  renderScreen(PhotoScreen, {
    deviceServices: {
      photoPicker: { recoverPhoto: async () => PHOTO },
      crashReporter: { reportError: jest.fn() },
    },
  });
  await screen.findByText(/kept your photo/);
});

it('offers a recovered photo once', async () => {
  await pressButton('Use this photo');

  expect(onPick).toHaveBeenCalledWith(PHOTO);
  expect(screen.queryByText('Use this photo')).not.toBeOnTheScreen();
});

it('discards a recovered photo', async () => {
  await pressButton('Discard this photo');

  expect(onPick).not.toHaveBeenCalled();
  expect(screen.queryByText('Use this photo')).not.toBeOnTheScreen();
});

it('drops a recovered photo when the session ends', () => {
  screen.unmount();

  expect(useRecoveredPhotoStore.getState().photo).toBeNull();
});
