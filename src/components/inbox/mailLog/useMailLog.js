import { useState } from 'react';
import { createAttempt } from '../../../api/client/requestHooks';
import { useLogMail } from '../../../api/inbox/deskMailNotices';
import { useWrite } from '../../../hooks/useWrite';
import { useNow } from '../../../stores/clockStore';
import {
  addLogEntry,
  removeLogEntry,
  updateLogEntry,
  useMailLogStore,
} from '../../../stores/mailLogStore';
import { useSaveMailPhoto } from '../mail/useSaveMailPhoto';
import {
  BLANK_DETAILS,
  canRetryEntry,
  describeEntry,
  hasDetails,
} from './logEntries';

/** Holds the draft of Log mail, and a LogEntry for each tap. No entry waits for another's response. */
export function useMailLog() {
  const logMail = useLogMail();
  const savePhoto = useSaveMailPhoto();
  const { startWrite } = useWrite();
  const now = useNow();
  const [draft, setDraft] = useState({ type: 'letter', ...BLANK_DETAILS });
  const [loggedEntries, setLoggedEntries] = useState([]);
  const unconfirmedEntries = useMailLogStore(state => state.entries);

  function updateDraft(changes) {
    setDraft(current => ({ ...current, ...changes }));
  }

  async function sendEntry(entry) {
    const { attempt, member, type, count, sender, photo } = entry;
    updateLogEntry(entry, { status: 'sending' });
    try {
      const notice = await logMail.mutateAsync({
        attempt,
        memberId: member.id,
        type,
        count,
        sender,
      });
      setLoggedEntries(current => [
        ...current,
        { ...entry, status: 'logged', notice },
      ]);
      removeLogEntry(entry);
      if (photo) savePhoto({ notice, member, photo });
    } catch (error) {
      updateLogEntry(entry, { status: 'failed', error });
      throw error;
    }
  }

  function submitEntry(entry) {
    startWrite({
      title: `Log ${describeEntry(entry)}`,
      send: () => sendEntry(entry),
    });
  }

  /** Returns the unconfirmed entry that a tap on `member` would repeat, if any. */
  function findRepeatedEntry(member) {
    if (hasDetails(draft)) return undefined;
    return unconfirmedEntries.find(
      entry =>
        entry.member.id === member.id &&
        entry.type === draft.type &&
        (entry.status === 'sending' || canRetryEntry(entry, now)),
    );
  }

  function logDraft(member) {
    const repeatedEntry = findRepeatedEntry(member);
    if (repeatedEntry) return submitEntry(repeatedEntry);
    const entry = {
      ...draft,
      sender: draft.sender.trim(),
      member,
      attempt: createAttempt(),
      createdAtMs: now,
      status: 'sending',
    };
    addLogEntry(entry);
    updateDraft(BLANK_DETAILS);
    submitEntry(entry);
  }

  return {
    draft,
    entries: [...loggedEntries, ...unconfirmedEntries],
    updateDraft,
    logDraft,
    findRepeatedEntry,
    submitEntry,
  };
}
