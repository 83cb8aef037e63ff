import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

/** Returns null, which hides the Google button, if this platform's client ids are not configured. */
export function createGoogleSignIn({ webClientId, iosClientId }) {
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) return null;
  GoogleSignin.configure({ webClientId, iosClientId });
  return { requestIdToken };
}

/** Resolves to null if the user cancels. */
async function requestIdToken() {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type !== 'success') return null;
  // Portico keeps its own session; ending Google's lets the next user choose an account.
  await GoogleSignin.signOut();
  return response.data.idToken;
}
