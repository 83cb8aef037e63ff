import { useUpdateProfile } from '../../../api/accounts/profile';
import { useCurrentMember } from '../../../api/dashboards/home';
import IconTile from '../../ui/IconTile';
import SwitchRow from '../../ui/SwitchRow';
import { showErrorToast } from '../../ui/Toast';

/** Saves the boolean profile field `name`. The switch moves at once, and moves back if the save fails. */
export default function PreferenceSwitch({ name, icon, ...switchProps }) {
  const member = useCurrentMember();
  const { mutate: updateProfile, isPending, variables } = useUpdateProfile();
  return (
    <SwitchRow
      leading={<IconTile icon={icon} />}
      value={isPending ? variables[name] : member[name]}
      requiresConnection
      onChange={value =>
        updateProfile({ [name]: value }, { onError: showErrorToast })
      }
      {...switchProps}
    />
  );
}
