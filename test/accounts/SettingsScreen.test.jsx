import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import SettingsScreen from '../../src/screens/accounts/SettingsScreen';
import { startSession, useSessionStore } from '../../src/stores/sessionStore';
import { buildCenter, buildHome, buildProfile } from '../factories/home';
import { createFakePush } from '../fakes/createFakePush';
import { API_URL, mockError, mockResponse } from '../support/mockApi';
import { renderScreen, setOffline } from '../support/renderScreen';
import { pressButton, pressControl } from '../support/userActions';

function renderSettings({ permission, ...homeOverrides } = {}) {
  const push = createFakePush(permission);
  const photoPicker = { pickPhoto: async () => new Blob(['photo']) };
  renderScreen(SettingsScreen, {
    home: buildHome(homeOverrides),
    deviceServices: { push, photoPicker },
  });
  return push;
}

// Testing Library does not recognize Android's switch, whose props have other names.
function getSwitchState(name) {
  const { value, on, disabled, enabled } = screen.getByLabelText(name).props;
  return { isOn: value ?? on, isDisabled: disabled ?? !enabled };
}

it.each([
  ['Listed in directory', { listed: false }],
  ['Notifications', { notificationsEnabled: false }],
])('saves the switch %s', async (name, body) => {
  const requests = mockResponse('PATCH /me', buildProfile(body));
  renderSettings();
  mockResponse('GET /home', buildHome({ member: buildProfile(body) }));

  fireEvent(screen.getByLabelText(name), 'valueChange', false);

  await waitFor(() => expect(requests).toMatchObject([{ body }]));
  expect(getSwitchState(name).isOn).toBe(false);
});

it('moves a switch back when saving fails', async () => {
  mockError('PATCH /me', 500, 'server_error');
  renderSettings();

  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', false);

  await screen.findByText('Something went wrong. Try again.');
  await waitFor(() => expect(getSwitchState('Notifications').isOn).toBe(true));
});

it('disables the switches when offline', async () => {
  setOffline();

  renderSettings();

  await waitFor(() =>
    expect(getSwitchState('Notifications').isDisabled).toBe(true),
  );
});

it.each([
  ['denied', 'Open settings', 'openSettings'],
  ['requestable', 'Allow notifications', 'requestPermission'],
])(
  'clears the %s banner through %s',
  async (permission, buttonName, method) => {
    const push = renderSettings({ permission });

    await pressButton(buttonName);

    expect(push[method]).toHaveBeenCalled();
    await waitFor(() =>
      expect(screen.queryByText(/are off/)).not.toBeOnTheScreen(),
    );
  },
);

it('uploads the same photo on Retry', async () => {
  mockError('PUT /me/photo', 500, 'server_error');
  renderSettings();
  await pressButton('Add a photo');
  await pressButton('Gallery');
  await screen.findByText('Retry');
  mockResponse('PUT /me/photo', buildProfile());

  await pressButton('Retry');

  expect(await screen.findByText('Photo updated')).toBeOnTheScreen();
});

it('removes the photo', async () => {
  mockResponse('DELETE /me/photo', buildProfile());
  renderSettings({ member: buildProfile({ photoUrl: '/members/1/photos/1' }) });
  await pressButton('Change photo');
  await pressButton('Remove photo');
  mockResponse('GET /home', buildHome());

  await pressButton('Remove it');

  expect(await screen.findByLabelText('Add a photo')).toBeOnTheScreen();
});

it('dials reception', async () => {
  Linking.openURL.mockResolvedValue();
  renderSettings({ center: buildCenter({ contactPhone: '+1 202 555 0100' }) });

  await pressButton('Call reception');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550100');
});

it('says that the device has no e-mail app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  renderSettings({ center: buildCenter({ contactEmail: 'desk@example.com' }) });

  await pressButton('E-mail reception');

  expect(
    await screen.findByText('This device has no e-mail app.'),
  ).toBeOnTheScreen();
});

it('signs out without waiting for the server', async () => {
  startSession({ token: 'token-1', memberId: 'member-1' });
  renderSettings();
  await pressButton('Sign out');

  await userEvent.press(
    screen.getAllByRole('button', { name: 'Sign out' }).at(-1),
  );

  expect(useSessionStore.getState().status).toBe('signedOut');
});

describe('Sign out everywhere', () => {
  async function signOutEverywhere() {
    startSession({ token: 'token-1', memberId: 'member-1' });
    renderSettings();
    await pressButton('Sign out everywhere');
    await pressButton('Sign out all phones');
  }

  it('ends this session too', async () => {
    mockResponse('DELETE /auth/sessions');

    await signOutEverywhere();

    await waitFor(() =>
      expect(useSessionStore.getState().status).toBe('signedOut'),
    );
  });

  it('keeps this session if the request fails', async () => {
    mockError('DELETE /auth/sessions', 500, 'server_error');

    await signOutEverywhere();

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(useSessionStore.getState().status).toBe('signedIn');
  });
});

it('opens the privacy page', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  renderScreen(SettingsScreen);

  await pressControl('link', /^Privacy/);

  expect(openUrl).toHaveBeenLastCalledWith(`${API_URL}/privacy`);
});
