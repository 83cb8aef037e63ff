import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  useDeleteCallInstructions,
  useSetCallInstructions,
} from '../../../api/inbox/callInstructions';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useCenterTime';
import {
  MAX_LONG_TEXT_LENGTH,
  buildRequiredText,
} from '../../../lib/validation';
import FormScreen from '../../layout/FormScreen';
import Button from '../../ui/Button';
import DateField from '../../ui/DateField';
import MutationDialog from '../../ui/MutationDialog';
import TextField from '../../ui/TextField';
import TextSuggestions from '../../ui/TextSuggestions';

const SUGGESTIONS = [
  'Take a message',
  'Put calls through',
  "Say I'm away and take a message",
];

const schema = z.object({
  text: buildRequiredText('Enter your instructions', MAX_LONG_TEXT_LENGTH),
  untilDate: z.string().nullable(),
});

export default function CallInstructionsForm({ instructions }) {
  const today = useToday();
  const setInstructions = useSetCallInstructions();
  const deleteInstructions = useDeleteCallInstructions();
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useApiForm({
    schema,
    defaultValues: {
      text: instructions.text ?? '',
      untilDate: instructions.untilDate,
    },
    version: instructions.version,
    onSubmit: saveInstructions,
  });
  const untilDate = useWatch({ control: form.control, name: 'untilDate' });

  async function saveInstructions(values) {
    await setInstructions.mutateAsync(values);
    return 'Reception has your instructions';
  }

  function handleRemoved() {
    form.reset({ text: '', untilDate: null });
    setIsRemoving(false);
  }

  return (
    <FormScreen form={form} submitTitle="Save instructions">
      <TextField
        name="text"
        label="When someone calls"
        placeholder="For example: take a message; put the bank through"
        hint="Reception sees this while your caller is on the line."
        multiline
      />
      <TextSuggestions name="text" suggestions={SUGGESTIONS} />
      <DateField
        name="untilDate"
        label="Until"
        optional
        placeholder="No end date"
        hint={
          untilDate
            ? 'They apply through the end of that day.'
            : 'They apply until you change them.'
        }
        minDate={today}
      />
      {untilDate && (
        <Button
          title="Clear end date"
          variant="outline"
          compact
          onPress={() =>
            form.setValue('untilDate', null, { shouldDirty: true })
          }
        />
      )}
      {instructions.text && (
        <Button
          title="Remove instructions"
          variant="danger"
          compact
          requiresConnection
          onPress={() => setIsRemoving(true)}
        />
      )}
      {isRemoving && (
        <MutationDialog
          title="Remove your instructions?"
          message="Reception will answer your calls as usual."
          confirmTitle="Remove"
          closeTitle="Keep them"
          mutation={deleteInstructions}
          successMessage="Instructions removed"
          onSuccess={handleRemoved}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </FormScreen>
  );
}
