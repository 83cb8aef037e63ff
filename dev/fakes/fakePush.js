const PERMISSION_KEY = 'portico.previewPushPermission';
const TOKEN_KEY = 'portico.previewPushToken';
// A CustomEvent on the window, whose `detail` is the deep link.
const TAP_EVENT = 'portico:push-tap';

async function grantPermission() {
  localStorage.removeItem(PERMISSION_KEY);
  return 'granted';
}

export const fakePush = {
  getPermission: async () => localStorage.getItem(PERMISSION_KEY) ?? 'granted',
  requestPermission: grantPermission,
  openSettings: grantPermission,
  dismissPushes: async () => {},

  async getToken() {
    if (!localStorage.getItem(TOKEN_KEY))
      localStorage.setItem(TOKEN_KEY, `preview-${crypto.randomUUID()}`);
    return localStorage.getItem(TOKEN_KEY);
  },

  subscribeToPushes({ onTap }) {
    const handleEvent = event => onTap(event.detail);
    window.addEventListener(TAP_EVENT, handleEvent);
    return () => window.removeEventListener(TAP_EVENT, handleEvent);
  },
};
