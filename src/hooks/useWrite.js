// The life cycle of every write that the user starts.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { isRefused } from '../api/client/httpClient';
import { getErrorMessage } from '../api/errorMessages';
import { useSessionStore } from '../stores/sessionStore';
import { addWriteNotice } from '../stores/writeNoticeStore';
import { hideToast, showSuccessToast, showUndoToast } from './toasts';

/**
 * @typedef {object} Write
 * @property {string} title The user's name for the write, usually its button's title.
 * @property {() => Promise<unknown>} send
 * @property {string[]} [enteredLines] What the user typed, shown if a refusal on another screen would lose it.
 * @property {string | ((result: unknown, isScreenVisible: boolean) => string | null)} [successMessage]
 * @property {() => Promise<unknown>} [undo] Adds Undo to the success message.
 * @property {(result: unknown) => void} [onSuccess] Called only on the write's own screen.
 * @property {(error: Error) => void} [onError] Called only on the write's own screen.
 */

const NO_SCREEN = { isVisible: () => false, callWhenVisible: () => {} };

/**
 * Returns `startWrite`, the write in flight, and the error of the last one. If the user has left by
 * the time of a failure, a dialog reports it instead.
 */
export function useWrite() {
  const screen = useOwnScreen();
  const [pendingWrite, setPendingWrite] = useState(null);
  const [error, setError] = useState(null);

  /** @param {Write} write */
  async function startWrite(write) {
    setError(null);
    setPendingWrite(write);
    await runWrite({ onError: setError, ...write }, screen);
    setPendingWrite(null);
  }

  return {
    startWrite,
    pendingWrite,
    isPending: pendingWrite !== null,
    error,
    setError,
  };
}

/**
 * Sends `write` and reports its outcome; never rejects. Without a `screen`, a failure opens the dialog.
 * @param {Write} write
 */
export async function runWrite(write, screen = NO_SCREEN) {
  const sessionSignal = useSessionStore.getState().abortController.signal;
  const [outcome] = await Promise.allSettled([write.send()]);
  if (sessionSignal.aborted) return;
  if (outcome.status === 'fulfilled')
    reportSuccess(write, screen, outcome.value);
  else reportFailure(write, screen, outcome.reason);
}

/** Returns a `successMessage` that shows only if the user has left, for a write whose `onSuccess` opens its result. */
export function buildBackgroundMessage(message) {
  return (_result, isScreenVisible) => (isScreenVisible ? null : message);
}

function reportSuccess({ successMessage, undo, onSuccess }, screen, result) {
  const message =
    typeof successMessage === 'function'
      ? successMessage(result, screen.isVisible())
      : successMessage;
  const undoWrite = { title: 'Undo', send: undo, successMessage: 'Undone' };
  if (undo) showUndoToast(message, () => runWrite(undoWrite));
  else if (message) showSuccessToast(message);
  screen.callWhenVisible(() => onSuccess?.(result));
}

function reportFailure(write, screen, error) {
  const message = getErrorMessage(error);
  if (error.code === 'idempotency_key_reused') {
    addWriteNotice({ title: 'This was already saved', message });
    screen.callWhenVisible(() => write.onSuccess?.());
  } else if (screen.isVisible()) {
    // An earlier write's success toast would contradict this error.
    hideToast();
    write.onError(error);
  } else {
    const isUnknown = error.isOutcomeUnknown || error.mayBeRepeat;
    const title = `“${write.title}” ${isUnknown ? "wasn't confirmed" : "didn't go through"}`;
    if (isRefused(error))
      addWriteNotice({
        title,
        message,
        enteredText: write.enteredLines?.join('\n'),
      });
    else
      addWriteNotice({ title, message, retry: () => runWrite(write, screen) });
  }
}

function useOwnScreen() {
  const navigation = useNavigation();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function callWhenVisible(callback) {
    if (!isMountedRef.current) return;
    if (navigation.isFocused()) return callback();
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      callback();
    });
  }

  return {
    isVisible: () => isMountedRef.current && navigation.isFocused(),
    callWhenVisible,
  };
}
