import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useCallContext } from '../../../api/inbox/deskPhoneMessages';
import { useApiForm } from '../../../hooks/useApiForm';
import { getFirstName } from '../../../lib/text';
import {
  MAX_LONG_TEXT_LENGTH,
  buildOptionalText,
  buildRequiredText,
} from '../../../lib/validation';
import { sizes } from '../../../theme/metrics';
import MemberField, { memberSchema } from '../../accounts/members/MemberField';
import FormScreen from '../../layout/FormScreen';
import RefreshError from '../../layout/RefreshError';
import Column from '../../ui/Column';
import TextField from '../../ui/TextField';
import TextSuggestions from '../../ui/TextSuggestions';
import NotificationsOffCallout from '../NotificationsOffCallout';
import { useLogSubmitTitle } from '../useLogSubmitTitle';
import CallContextCard from './CallContextCard';
import CallerSuggestions from './CallerSuggestions';

const QUICK_MESSAGES = ['Please call back', 'Will call again', 'Urgent'];

const schema = z.object({
  member: memberSchema,
  callerName: buildRequiredText('Enter who called'),
  callerNumber: buildOptionalText(),
  text: buildRequiredText('Enter the message', MAX_LONG_TEXT_LENGTH),
});

/** Logs a call, or edits `message`. No field takes the focus, since the keyboard would cover the instructions. */
export default function PhoneMessageForm({
  message,
  initialMember = message.member,
  saveMutation,
}) {
  const form = useApiForm({
    schema,
    defaultValues: {
      member: initialMember,
      callerName: message?.callerName ?? '',
      callerNumber: message?.callerNumber ?? '',
      text: message?.text ?? '',
    },
    version: message?.version,
    onSubmit: saveMessage,
  });
  const selectedMember = useWatch({ control: form.control, name: 'member' });
  const contextQuery = useCallContext(message ? null : selectedMember.id);
  const submitTitle = useLogSubmitTitle(form, message);

  function focusMessage() {
    // In the next frame, the content no longer includes the suggestions.
    requestAnimationFrame(() => form.setFocus('text'));
  }

  async function saveMessage({ member, ...call }) {
    await saveMutation.mutateAsync({ memberId: member.id, ...call });
    return `Call ${message ? 'saved' : 'logged'} for ${member.name}`;
  }

  return (
    <FormScreen
      form={form}
      submitTitle={submitTitle}
      scrollProps={{ caretClearance: sizes.suggestionClearance }}
    >
      {message ? (
        <MemberField />
      ) : (
        <CallContextCard
          context={contextQuery.data}
          isLoading={contextQuery.isLoading}
        />
      )}
      <RefreshError
        query={contextQuery}
        title="We couldn't load their instructions"
      />
      <NotificationsOffCallout member={selectedMember} />
      <Column gap="sm">
        <TextField
          name="callerName"
          label="Caller"
          autoCapitalize="words"
          autoCorrect={false}
          nextField="text"
        />
        <CallerSuggestions
          callers={contextQuery.data?.callers ?? []}
          onFill={focusMessage}
        />
      </Column>
      <Column gap="sm">
        <TextField
          name="text"
          label="Message"
          placeholder={`What should ${getFirstName(selectedMember.name)} know?`}
          multiline
          compact
        />
        <TextSuggestions name="text" suggestions={QUICK_MESSAGES} singleLine />
      </Column>
      <TextField name="callerNumber" label="Number" optional inputMode="tel" />
    </FormScreen>
  );
}
