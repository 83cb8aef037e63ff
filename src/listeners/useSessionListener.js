import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { revokeSession } from '../api/auth/sessions';
import { deletePersistedCache } from '../api/client/queryCache';
import { restoreChatOutbox } from '../api/community/chatOutbox';
import { eraseChatOutbox } from '../stores/chatOutboxStore';
import { eraseMailLog } from '../stores/mailLogStore';
import {
  endSession,
  startSession,
  useSessionStore,
} from '../stores/sessionStore';
import { eraseWriteNotices } from '../stores/writeNoticeStore';

const MEMBER_ID_KEY = 'portico.memberId';

/** Restores the session at start-up, stores it on sign-in, and erases its data on sign-out. */
export function useSessionListener(deviceServices) {
  useEffect(() => {
    const unsubscribe = useSessionStore.subscribe(
      (session, previousSession) => {
        if (session.status === 'signedOut') eraseSessionData(deviceServices);
        else if (previousSession.status === 'signedOut')
          storeSession(deviceServices, session);
      },
    );
    restoreSession(deviceServices).catch(endSession);
    return unsubscribe;
  }, [deviceServices]);
}

async function restoreSession({ tokenStore }) {
  const [token, memberId] = await Promise.all([
    tokenStore.readToken(),
    AsyncStorage.getItem(MEMBER_ID_KEY),
    restoreChatOutbox(),
  ]);
  // The iOS keychain outlives an uninstall and AsyncStorage does not, so a lone token is revoked.
  if (token && memberId) startSession({ token, memberId });
  else endSession();
}

async function storeSession({ tokenStore }, { token, memberId }) {
  await tokenStore.writeToken(token);
  await AsyncStorage.setItem(MEMBER_ID_KEY, memberId);
}

function eraseSessionData({ tokenStore, fileSharing, push }) {
  return Promise.all([
    revokeStoredToken(tokenStore),
    eraseWriteNotices(),
    AsyncStorage.removeItem(MEMBER_ID_KEY),
    deletePersistedCache(),
    eraseChatOutbox(),
    eraseMailLog(),
    fileSharing.deleteSavedFiles(),
    push.dismissPushes(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

/** The token stays stored until the server has revoked it, so that a restart while offline tries again. */
async function revokeStoredToken(tokenStore) {
  const token = await tokenStore.readToken();
  if (!token) return;
  await revokeSession(token);
  if ((await tokenStore.readToken()) === token) await tokenStore.deleteToken();
}
