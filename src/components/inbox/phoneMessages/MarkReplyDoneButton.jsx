import { useMemo } from 'react';
import {
  useMarkReplyDone,
  useReopenReply,
} from '../../../api/inbox/deskPhoneMessages';
import ConfirmButton from '../../ui/ConfirmButton';
import MutationButton from '../../ui/MutationButton';

/** Asks first if the reply was edited, because staff may have acted on the previous text. */
export default function MarkReplyDoneButton({
  messageId,
  replyText,
  isChanged,
  ...buttonProps
}) {
  const markDone = useMarkReplyDone();
  const reopenReply = useReopenReply();
  // MutationButton compares its variables by identity.
  const reply = useMemo(
    () => ({ messageId, replyText }),
    [messageId, replyText],
  );
  const mutationProps = {
    mutation: markDone,
    variables: reply,
    successMessage: 'Marked as done',
    undo: () => reopenReply.mutateAsync(messageId),
  };

  if (isChanged) {
    return (
      <ConfirmButton
        compact
        {...buttonProps}
        dialog={{
          ...mutationProps,
          title: 'This reply has changed',
          message: `It now says: “${replyText}”`,
          confirmTitle: 'I passed on the new reply',
          confirmVariant: 'primary',
          closeTitle: 'Not yet',
        }}
      />
    );
  }
  return <MutationButton compact {...buttonProps} {...mutationProps} />;
}
