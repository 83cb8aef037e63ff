import { useState } from 'react';
import { createAttempt } from '../../../api/client/requestHooks';
import { useLogMail } from '../../../api/inbox/deskMailNotices';
import { useWrite } from '../../../hooks/useWrite';
import { useSaveMailPhoto } from '../mail/useSaveMailPhoto';
import { BLANK_DETAILS, describeEntry, hasDetails } from './logEntries';

/** Holds the draft of Log mail, and a LogEntry for each tap. No entry waits for another's response. */
export function useMailLog() {
  const logMail = useLogMail();
  const savePhoto = useSaveMailPhoto();
  const { startWrite } = useWrite();
  const [draft, setDraft] = useState({ type: 'letter', ...BLANK_DETAILS });
  const [entries, setEntries] = useState([]);

  function updateDraft(changes) {
    setDraft(current => ({ ...current, ...changes }));
  }

  function updateEntry({ attempt }, changes) {
    setEntries(current =>
      current.map(entry =>
        entry.attempt === attempt ? { ...entry, ...changes } : entry,
      ),
    );
  }

  function discardEntry({ attempt }) {
    setEntries(current => current.filter(entry => entry.attempt !== attempt));
  }

  async function sendEntry(entry) {
    const { attempt, member, type, count, sender, photo } = entry;
    updateEntry(entry, { status: 'sending' });
    try {
      const notice = await logMail.mutateAsync({
        attempt,
        memberId: member.id,
        type,
        count,
        sender,
      });
      updateEntry(entry, { status: 'logged', notice });
      if (photo) savePhoto({ notice, member, photo });
    } catch (error) {
      updateEntry(entry, { status: 'failed', error });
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
    return entries.find(
      entry =>
        entry.status !== 'logged' &&
        entry.member.id === member.id &&
        entry.type === draft.type,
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
      status: 'sending',
    };
    setEntries(current => [...current, entry]);
    updateDraft(BLANK_DETAILS);
    submitEntry(entry);
  }

  return {
    draft,
    entries,
    updateDraft,
    logDraft,
    findRepeatedEntry,
    submitEntry,
    discardEntry,
  };
}
