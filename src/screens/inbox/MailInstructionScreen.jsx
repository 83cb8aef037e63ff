import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  useMailInstruction,
  useSetMailInstruction,
} from '../../api/inbox/mailInstruction';
import ForwardAddressField from '../../components/inbox/mail/ForwardAddressField';
import {
  STANDING_ACTIONS,
  buildOptions,
} from '../../components/inbox/mail/mailLabels';
import FormScreen from '../../components/layout/FormScreen';
import QueryScreen from '../../components/layout/QueryScreen';
import Callout from '../../components/ui/Callout';
import Caption from '../../components/ui/Caption';
import ChoiceField from '../../components/ui/ChoiceField';
import { useApiForm } from '../../hooks/useApiForm';
import { MAX_LONG_TEXT_LENGTH, buildOptionalText } from '../../lib/validation';

const EXPLANATIONS = {
  hold: 'Your mail waits at reception until you pick it up.',
  scan: 'Reception opens and scans each new letter. Certified mail and packages stay closed unless you ask.',
  forward:
    "Reception sends on all new mail, unopened. Postage can go on your company's invoice.",
};

const schema = z
  .object({
    action: z.string(),
    forwardAddress: buildOptionalText(MAX_LONG_TEXT_LENGTH),
  })
  .refine(
    ({ action, forwardAddress }) =>
      action !== 'forward' || forwardAddress !== '',
    { path: ['forwardAddress'], message: 'Enter the address' },
  );

export default function MailInstructionScreen() {
  return (
    <QueryScreen query={useMailInstruction()}>
      {instruction => <MailInstructionForm instruction={instruction} />}
    </QueryScreen>
  );
}

function MailInstructionForm({ instruction }) {
  const setInstruction = useSetMailInstruction();
  const form = useApiForm({
    schema,
    defaultValues: {
      action: instruction.action,
      forwardAddress: instruction.forwardAddress ?? '',
    },
    version: instruction.version,
    onSubmit: saveInstruction,
  });
  const action = useWatch({ control: form.control, name: 'action' });

  async function saveInstruction(values) {
    await setInstruction.mutateAsync(values);
    return 'Mail instructions saved';
  }

  return (
    <FormScreen form={form} submitTitle="Save instructions">
      <ChoiceField
        name="action"
        label="When mail arrives for you"
        options={buildOptions(STANDING_ACTIONS)}
      />
      <Callout tone="info" message={EXPLANATIONS[action]} />
      {action === 'forward' && <ForwardAddressField />}
      {instruction.action !== 'hold' && (
        <Caption>
          A change also applies to mail that is still waiting under your current
          instructions.
        </Caption>
      )}
    </FormScreen>
  );
}
