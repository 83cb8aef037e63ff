import { getApiUrl } from '../../api/client/httpClient';
import { openUrl } from '../../hooks/openUrl';

/** The server redirects to the center's own page if it has one, so this needs no session. */
export function openPrivacyPage() {
  openUrl(`${getApiUrl().replace(/\/$/, '')}/privacy`, 'browser_missing');
}
