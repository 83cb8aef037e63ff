import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createGoogleSignIn } from '../../../src/device/googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const CLIENT_IDS = { webClientId: 'web-id', iosClientId: 'ios-id' };

it('is off without client ids', () => {
  expect(createGoogleSignIn({})).toBeNull();
});

it.each([
  [{ type: 'success', data: { idToken: 'id-token' } }, 'id-token'],
  [{ type: 'cancelled', data: null }, null],
])('resolves the response %j to %s', async (response, expected) => {
  GoogleSignin.signIn.mockResolvedValue(response);

  await expect(createGoogleSignIn(CLIENT_IDS).requestIdToken()).resolves.toBe(
    expected,
  );
});
