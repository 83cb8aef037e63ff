import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildPublicProfile } from '../../factories/community';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import {
  buildMemberHome,
  emitNativeEvent,
  findGreeting,
  renderApp,
  restartApp,
  setUpSignedInPhone,
  waitUntilStored,
} from '../../support/renderApp';
// Written by the app of 1.0.0 (commit 1a6534d) for Ana, after a failed send and a draft to member-2.
import releaseQueryCache from './releaseQueryCache.json';

let deviceServices;

beforeEach(async () => {
  const home = buildMemberHome('Anabel');
  deviceServices = await setUpSignedInPhone(home);
  await AsyncStorage.setItem(
    'portico.queryCache',
    JSON.stringify({ ...releaseQueryCache, timestamp: Date.now() }).replaceAll(
      'member-1',
      home.member.id,
    ),
  );
});

it('stays signed in, and discards the responses that 1.0.0 cached', async () => {
  renderApp(deviceServices);

  expect(await findGreeting('Anabel')).toBeOnTheScreen();
  expect(deviceServices.fileSharing.deleteSavedFiles).toHaveBeenCalled();
});

it('keeps the chat text of 1.0.0 after its cache is replaced', async () => {
  mockResponse('GET /members/{memberId}', buildPublicProfile());
  mockResponse('GET /conversations/{memberId}/messages', buildPage([]));
  renderApp(deviceServices);
  await waitUntilStored('Anabel');

  restartApp(deviceServices);
  await findGreeting('Anabel');
  await emitNativeEvent(Linking, 'url', { url: 'portico://chats/member-2' });

  expect(await screen.findByText('On my way')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Coffee?');
});
