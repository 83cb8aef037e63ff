import { useEffect } from 'react';
import { eraseMailLog, restoreMailLog } from '../stores/mailLogStore';
import { addWriteNotice } from '../stores/writeNoticeStore';

/** Reports the mail that an earlier launch left unconfirmed. `role` is undefined until the member loads. */
export function useMailLogListener(role) {
  useEffect(() => {
    if (role === 'staff') restoreMailLog().then(reportEntries);
    else if (role) eraseMailLog();
  }, [role]);
}

function reportEntries(entries) {
  if (entries.length === 0) return;
  addWriteNotice({
    title: 'Some mail may not be logged',
    message: 'On the Desk, open Log mail and tap Review.',
  });
}
