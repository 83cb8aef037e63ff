export const DEVICE_TOKEN = 'ExponentPushToken[phone]';

/** Both the system prompt and the phone's settings grant the permission. */
export function createFakePush(initialPermission = 'granted') {
  let permission = initialPermission;

  async function grantPermission() {
    permission = 'granted';
    return permission;
  }

  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(grantPermission),
    openSettings: jest.fn(grantPermission),
    getToken: jest.fn(async () => DEVICE_TOKEN),
    subscribeToPushes: jest.fn(),
    dismissPushes: jest.fn(),
  };
}
