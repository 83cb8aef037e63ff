import { Linking } from 'react-native';
import { getApiUrl } from '../../api/client/httpClient';
import { showErrorToast } from '../../hooks/toasts';

/** The server redirects to the center's own page if it has one, so this needs no session. */
export function openPrivacyPage() {
  Linking.openURL(`${getApiUrl().replace(/\/$/, '')}/privacy`).catch(
    showErrorToast,
  );
}
