import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSendMessage } from '../../../api/community/chatOutbox';
import { useCurrentMember } from '../../../api/dashboards/home';
import { getErrorMessage } from '../../../api/errorMessages';
import { setDraft } from '../../../stores/chatOutboxStore';
import {
  useIsSocketConnected,
  useIsSocketLimitReached,
} from '../../../stores/socketStore';
import Composer from '../../threads/Composer';
import Footnote from '../../ui/Footnote';
import CommunityRulesSheet from './CommunityRulesSheet';

export default function ChatComposer({ partnerId }) {
  const isConnected = useIsSocketConnected();
  const isLimitReached = useIsSocketLimitReached();
  const sendMessage = useSendMessage(partnerId);
  const { communityRulesAcceptedAt } = useCurrentMember();
  // The text that is sent once the rules are accepted. It stays in the draft until then.
  const [pendingText, setPendingText] = useState(null);

  function showRules(text) {
    Keyboard.dismiss();
    setPendingText(text);
  }

  function sendDraft(text) {
    setPendingText(null);
    sendMessage.mutate({ clientMessageId: randomUUID(), text });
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
        canSend={isConnected}
        onSend={communityRulesAcceptedAt ? sendDraft : showRules}
      />
      {pendingText !== null && (
        <CommunityRulesSheet
          onAccepted={() => sendDraft(pendingText)}
          onClose={() => setPendingText(null)}
        />
      )}
    </>
  );
}
