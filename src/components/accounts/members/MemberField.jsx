import { useFormField } from '../../../hooks/useFormField';
import { buildRequiredChoice } from '../../../lib/validation';
import Avatar from '../../ui/Avatar';
import PickerField from '../../ui/PickerField';
import MemberSheet from './MemberSheet';

export const memberSchema = buildRequiredChoice('Choose a member');

/** The `member` value of a Desk form: a member summary, or null. */
export function useMemberField() {
  return useFormField('member', 'Member', ({ name }) => name);
}

export default function MemberField({ label = 'Member' }) {
  const { field, fieldState } = useMemberField();
  const member = field.value;
  return (
    <PickerField
      label={label}
      placeholder="Choose a member"
      leading={member && <Avatar member={member} />}
      title={member?.name}
      subtitle={member?.company}
      error={fieldState.error}
    >
      {sheet => <MemberSheet onSelect={field.onChange} {...sheet} />}
    </PickerField>
  );
}
