import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Chat text that exists only on this phone. An unsent message is `{ clientMessageId, recipientId, text, refusalCode? }`. */
export const useChatOutboxStore = create(
  persist(() => ({ draftsByPartnerId: {}, unsentMessages: [] }), {
    name: 'portico.chatOutbox',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** A chat's `threadId` is the partner's id. Tickets keep their drafts here too. */
export function useDraft(threadId) {
  return useChatOutboxStore(state => state.draftsByPartnerId[threadId] ?? '');
}

export function setDraft(threadId, text) {
  useChatOutboxStore.setState(({ draftsByPartnerId }) => ({
    draftsByPartnerId: { ...draftsByPartnerId, [threadId]: text },
  }));
}

/** Keeps whatever was typed while `sentText` was in flight. */
export function removeSentText(threadId, sentText) {
  const draft = useChatOutboxStore.getState().draftsByPartnerId[threadId];
  if (draft) setDraft(threadId, draft.replace(sentText, '').trimStart());
}

export function addUnsentMessage(message) {
  removeUnsentMessage(message.clientMessageId);
  useChatOutboxStore.setState(({ unsentMessages }) => ({
    unsentMessages: [...unsentMessages, message],
  }));
}

export function setRefusalCode(clientMessageId, refusalCode) {
  useChatOutboxStore.setState(({ unsentMessages }) => ({
    unsentMessages: unsentMessages.map(message =>
      message.clientMessageId === clientMessageId
        ? { ...message, refusalCode }
        : message,
    ),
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
