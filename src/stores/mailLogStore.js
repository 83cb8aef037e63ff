import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const INTERRUPTED_ERROR = {
  code: 'mail_log_interrupted',
  isOutcomeUnknown: true,
};

/** The entries of Log mail that the server has not confirmed, oldest first. See LogEntry. */
export const useMailLogStore = create(
  persist(() => ({ entries: [] }), {
    name: 'portico.mailLog',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function changeEntries(buildEntries) {
  useMailLogStore.setState(({ entries }) => ({
    entries: buildEntries(entries),
  }));
}

export function addLogEntry(entry) {
  changeEntries(entries => [...entries, entry]);
}

export function updateLogEntry({ attempt }, changes) {
  changeEntries(entries =>
    entries.map(entry =>
      entry.attempt.key === attempt.key ? { ...entry, ...changes } : entry,
    ),
  );
}

export function removeLogEntry({ attempt }) {
  changeEntries(entries =>
    entries.filter(entry => entry.attempt.key !== attempt.key),
  );
}

/** Loads and returns the stored entries. One that was in flight when the app closed counts as failed. */
export async function restoreMailLog() {
  await useMailLogStore.persist.rehydrate();
  for (const entry of useMailLogStore.getState().entries)
    if (entry.status === 'sending')
      updateLogEntry(entry, {
        status: 'failed',
        error: INTERRUPTED_ERROR,
        attempt: { ...entry.attempt, mayHaveSucceeded: true },
      });
  return useMailLogStore.getState().entries;
}

export function eraseMailLog() {
  useMailLogStore.setState({ entries: [] });
  useMailLogStore.persist.clearStorage();
}
