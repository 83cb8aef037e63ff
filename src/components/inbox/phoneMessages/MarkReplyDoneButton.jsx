import Check from 'lucide-react-native/icons/check';
import {
  useMarkReplyDone,
  useReopenReply,
} from '../../../api/inbox/deskPhoneMessages';
import ConfirmButton from '../../ui/ConfirmButton';
import MutationButton from '../../ui/MutationButton';

/** Asks first if the reply was edited, because staff may have acted on the previous text. */
export default function MarkReplyDoneButton({ message }) {
  const markDone = useMarkReplyDone();
  const reopenReply = useReopenReply();
  const buttonProps = {
    title: 'Mark done',
    'aria-label': `Mark done: ${message.member.name}`,
    variant: 'outline',
    icon: Check,
    compact: true,
  };
  const mutationProps = {
    mutation: markDone,
    variables: message,
    successMessage: 'Marked as done',
  };

  if (message.previousReplyText) {
    return (
      <ConfirmButton
        {...buttonProps}
        dialog={{
          ...mutationProps,
          title: 'This reply has changed',
          message: `It now says: “${message.replyText}”`,
          confirmTitle: 'I passed on the new reply',
          confirmVariant: 'primary',
          closeTitle: 'Not yet',
        }}
      />
    );
  }
  return (
    <MutationButton
      {...buttonProps}
      {...mutationProps}
      undo={() => reopenReply.mutateAsync(message.id)}
    />
  );
}
