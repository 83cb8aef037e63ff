import { useRef } from 'react';
import { createAttempt } from '../../api/client/requestHooks';
import { useSendTicketMessage } from '../../api/help/tickets';
import { useWrite } from '../../hooks/useWrite';
import { removeSentText } from '../../stores/chatOutboxStore';
import Composer from '../threads/Composer';
import ErrorCallout from '../ui/ErrorCallout';
import SendPhotoButton from './SendPhotoButton';

/** The text stays in the input until the server has stored it. */
export default function TicketComposer({ side, ticket }) {
  const sendMessage = useSendTicketMessage(side, ticket.id);
  const { startWrite, isPending, error } = useWrite();
  const threadId = `${side}:${ticket.id}`;
  const unconfirmedReplyRef = useRef(null);

  async function sendReply(text) {
    // Another text is a new message, not a retry, even if the last response was lost.
    if (unconfirmedReplyRef.current?.text !== text)
      unconfirmedReplyRef.current = { text, attempt: createAttempt() };
    await sendMessage.mutateAsync(unconfirmedReplyRef.current);
    unconfirmedReplyRef.current = null;
    removeSentText(threadId, text);
  }

  return (
    <>
      <ErrorCallout error={error} />
      <Composer
        threadId={threadId}
        placeholder={ticket.status === 'open' ? 'Reply' : 'Reply to reopen'}
        leading={side === 'member' && <SendPhotoButton ticketId={ticket.id} />}
        sendButtonProps={{ requiresConnection: true, loading: isPending }}
        onSend={text =>
          startWrite({
            title: 'Send reply',
            enteredLines: [text],
            send: () => sendReply(text),
          })
        }
      />
    </>
  );
}
