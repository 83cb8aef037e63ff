import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Chat text that exists only on this phone. An unsent message is `{ clientMessageId, recipientId, text }`. */
export const useChatOutboxStore = create(
  persist(() => ({ draftsByPartnerId: {}, unsentMessages: [] }), {
    name: 'portico.chatOutbox',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function useDraft(partnerId) {
  return useChatOutboxStore(state => state.draftsByPartnerId[partnerId] ?? '');
}

export function setDraft(partnerId, text) {
  useChatOutboxStore.setState(({ draftsByPartnerId }) => ({
    draftsByPartnerId: { ...draftsByPartnerId, [partnerId]: text },
  }));
}

export function addUnsentMessage(message) {
  removeUnsentMessage(message.clientMessageId);
  useChatOutboxStore.setState(({ unsentMessages }) => ({
    unsentMessages: [...unsentMessages, message],
  }));
}

export function removeUnsentMessage(clientMessageId) {
  useChatOutboxStore.setState(({ unsentMessages }) => ({
    unsentMessages: unsentMessages.filter(
      message => message.clientMessageId !== clientMessageId,
    ),
  }));
}

export function eraseChatOutbox() {
  useChatOutboxStore.setState(useChatOutboxStore.getInitialState());
  useChatOutboxStore.persist.clearStorage();
}
