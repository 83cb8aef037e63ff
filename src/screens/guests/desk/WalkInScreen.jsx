import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  useCreateWalkIn,
  useWalkInPreview,
} from '../../../api/guests/deskGuests';
import MemberField, {
  memberSchema,
} from '../../../components/accounts/members/MemberField';
import NotificationsOffCallout from '../../../components/inbox/NotificationsOffCallout';
import { useIsNotifiable } from '../../../components/inbox/useIsNotifiable';
import FormScreen from '../../../components/layout/FormScreen';
import Footnote from '../../../components/ui/Footnote';
import TextField from '../../../components/ui/TextField';
import { useApiForm } from '../../../hooks/useApiForm';
import { useOveragePrice } from '../../../hooks/useOveragePrice';
import { getFirstName } from '../../../lib/text';
import { buildRequiredText } from '../../../lib/validation';

const schema = z.object({
  name: buildRequiredText("Enter the guest's name"),
  member: memberSchema,
});

export default function WalkInScreen() {
  const createWalkIn = useCreateWalkIn();
  const form = useApiForm({
    schema,
    defaultValues: { name: '', member: null },
    onSubmit: saveWalkIn,
  });
  const host = useWatch({ control: form.control, name: 'member' });
  const isNotifiable = useIsNotifiable(host?.id);
  const previewQuery = useWalkInPreview(host?.id, form);
  const price = useOveragePrice(previewQuery);

  async function saveWalkIn({ name, member }) {
    await createWalkIn.mutateAsync({
      name,
      memberId: member.id,
      expectedAmount: previewQuery.data.overageAmount,
    });
    return `${name} is checked in`;
  }

  return (
    <FormScreen
      form={form}
      price={host && price}
      submitTitle={
        isNotifiable
          ? `Check in and notify ${getFirstName(host.name)}`
          : 'Check in'
      }
    >
      <TextField
        name="name"
        label="Guest's name"
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <MemberField label="Visiting" />
      <NotificationsOffCallout member={host} />
      <Footnote>Checking in uses one of their guest passes.</Footnote>
    </FormScreen>
  );
}
