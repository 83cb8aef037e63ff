import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import { z } from 'zod/v3';
import { usePhoneMessage, useSendReply } from '../../api/inbox/phoneMessages';
import FormScreen from '../../components/layout/FormScreen';
import QueryScreen from '../../components/layout/QueryScreen';
import NoteBox from '../../components/ui/NoteBox';
import TextField from '../../components/ui/TextField';
import TextSuggestions from '../../components/ui/TextSuggestions';
import { useApiForm } from '../../hooks/useApiForm';
import { hasOpenReply } from '../../lib/phoneMessages';
import { MAX_LONG_TEXT_LENGTH, buildRequiredText } from '../../lib/validation';

const SUGGESTIONS = [
  "Tell them I'll call back today",
  'Ask them to e-mail me',
  'Put them through next time',
];

const schema = z.object({
  text: buildRequiredText('Enter your reply', MAX_LONG_TEXT_LENGTH),
});

export default function PhoneMessageReplyScreen({ route }) {
  return (
    <QueryScreen query={usePhoneMessage(route.params.messageId)}>
      {message => <ReplyForm message={message} />}
    </QueryScreen>
  );
}

function ReplyForm({ message }) {
  const sendReply = useSendReply(message.id);
  const form = useApiForm({
    schema,
    defaultValues: { text: hasOpenReply(message) ? message.replyText : '' },
    onSubmit: submitReply,
  });

  async function submitReply(reply) {
    await sendReply.mutateAsync(reply);
    return 'Reply sent to reception';
  }

  return (
    <FormScreen form={form} submitTitle="Send to reception">
      <NoteBox
        icon={PhoneIncoming}
        tone="info"
        label={message.callerName}
        text={message.text}
      />
      <TextField
        name="text"
        label="Your reply"
        placeholder="For example: tell them I'll call at 15:00"
        hint="Reception passes it on to the caller."
        multiline
      />
      <TextSuggestions name="text" suggestions={SUGGESTIONS} />
    </FormScreen>
  );
}
