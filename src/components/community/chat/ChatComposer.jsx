import { randomUUID } from 'expo-crypto';
import { useSendMessage } from '../../../api/community/chatOutbox';
import { getErrorMessage } from '../../../api/errorMessages';
import { showErrorToast } from '../../../hooks/toasts';
import { setDraft } from '../../../stores/chatOutboxStore';
import {
  useIsSocketConnected,
  useIsSocketLimitReached,
} from '../../../stores/socketStore';
import Composer from '../../threads/Composer';
import Footnote from '../../ui/Footnote';

export default function ChatComposer({ partnerId }) {
  const isConnected = useIsSocketConnected();
  const isLimitReached = useIsSocketLimitReached();
  const sendMessage = useSendMessage(partnerId);

  function sendDraft(text) {
    sendMessage
      .mutateAsync({ clientMessageId: randomUUID(), text })
      .catch(showErrorToast);
    setDraft(partnerId, '');
  }

  return (
    <>
      {!isConnected && (
        <Footnote>
          {isLimitReached
            ? getErrorMessage({ code: 'too_many_sockets' })
            : 'Waiting for a connection…'}
        </Footnote>
      )}
      <Composer
        threadId={partnerId}
        disabled={!isConnected}
        onSend={sendDraft}
      />
    </>
  );
}
