import { useFormField } from '../../../hooks/useFormField';
import { buildRequiredChoice } from '../../../lib/validation';
import Avatar from '../../ui/Avatar';
import BottomSheet from '../../ui/BottomSheet';
import PickerField from '../../ui/PickerField';
import MemberSearch from './MemberSearch';

export const memberSchema = buildRequiredChoice('Choose a member');

/** The `member` value of a Desk form: a member summary, or null. */
export default function MemberField() {
  const { field, fieldState } = useFormField(
    'member',
    'Member',
    ({ name }) => name,
  );
  const member = field.value;
  return (
    <PickerField
      label="Member"
      placeholder="Choose a member"
      leading={member && <Avatar member={member} />}
      title={member?.name}
      subtitle={member?.company}
      error={fieldState.error}
    >
      {sheet => (
        <BottomSheet title="Choose a member" tall {...sheet}>
          <MemberSearch
            onSelect={selectedMember => {
              field.onChange(selectedMember);
              sheet.onClose();
            }}
          />
        </BottomSheet>
      )}
    </PickerField>
  );
}
