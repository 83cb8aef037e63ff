import { useWatch } from 'react-hook-form';
import { getFirstName } from '../../../lib/text';

/** Returns the submit title of a form that notifies its `member`. */
export function useNotifyTitle({ control }) {
  const member = useWatch({ control, name: 'member' });
  return member
    ? `Save and notify ${getFirstName(member.name)}`
    : 'Save and notify';
}
