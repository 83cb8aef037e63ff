import AsyncStorage from '@react-native-async-storage/async-storage';
import { restoreChatOutbox } from '../../src/api/community/chatOutbox';
import {
  addUnsentMessage,
  eraseChatOutbox,
  setDraft,
  useChatOutboxStore,
} from '../../src/stores/chatOutboxStore';

const UNSENT_ENTRY = { clientMessageId: 'client-1', text: 'On my way' };

/** Empties the store in memory, as a restart does, and restores it from storage. */
async function restartStore() {
  const storedEntries = await AsyncStorage.multiGet(
    await AsyncStorage.getAllKeys(),
  );
  eraseChatOutbox();
  await AsyncStorage.multiSet(storedEntries);
  await restoreChatOutbox();
  return useChatOutboxStore.getState();
}

it('keeps a draft for its partner across a restart', async () => {
  setDraft('member-2', 'Coffee?');

  expect((await restartStore()).draftsByPartnerId).toEqual({
    'member-2': 'Coffee?',
  });
});

it('keeps an unsent message across a restart', async () => {
  const message = { ...UNSENT_ENTRY, recipientId: 'member-2' };
  addUnsentMessage(message);

  expect((await restartStore()).unsentMessages).toEqual([message]);
});

it('restores a draft beside an unreadable query cache', async () => {
  setDraft('member-2', 'Coffee?');
  await AsyncStorage.setItem('portico.queryCache', '{"buster":');

  expect((await restartStore()).draftsByPartnerId).toEqual({
    'member-2': 'Coffee?',
  });
});
