import { useNavigation, useRoute } from '@react-navigation/native';
import { useDeskMember } from '../../api/accounts/deskMembers';
import { useScreenTitle } from '../../hooks/useScreenTitle';

/** Reads the route's optional `status` and `memberId`, and names that member in the screen's title. */
export function useDeskLogFilter({ title, defaultStatus }) {
  const navigation = useNavigation();
  const { status = defaultStatus, memberId } = useRoute().params ?? {};
  const member = useDeskMember(memberId).data;
  useScreenTitle(member && `${title} for ${member.name}`);
  return {
    status,
    memberId,
    canLog: member?.active !== false,
    setStatus: value => navigation.setParams({ status: value }),
  };
}
