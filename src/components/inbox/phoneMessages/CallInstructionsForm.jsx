import Trash from 'lucide-react-native/icons/trash';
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
import ScreenMenu from '../../layout/ScreenMenu';
import ClearableDateField from '../../ui/ClearableDateField';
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
      <ClearableDateField
        name="untilDate"
        clearTitle="Clear end date"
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
      {instructions.text && (
        <InstructionsMenu
          disabled={form.isPending}
          onRemoved={() => form.reset({ text: '', untilDate: null })}
        />
      )}
    </FormScreen>
  );
}

function InstructionsMenu({ disabled, onRemoved }) {
  const dialog = {
    title: 'Remove your instructions?',
    message: 'Reception will answer your calls as usual.',
    confirmTitle: 'Remove',
    closeTitle: 'Keep them',
    mutation: useDeleteCallInstructions(),
    successMessage: 'Instructions removed',
    onSuccess: onRemoved,
  };
  const removeAction = {
    title: 'Remove instructions',
    icon: Trash,
    tone: 'error',
    disabled,
    dialog,
  };
  return <ScreenMenu title="Call instructions" actions={[removeAction]} />;
}
