import { useNavigation, useRoute } from '@react-navigation/native';
import { useScreenTitle } from '../../hooks/useScreenTitle';

/** Reads the route's optional `status` and `member`, and names that member in the screen's title. */
export function useDeskLogFilter({ title, defaultStatus }) {
  const navigation = useNavigation();
  const { status = defaultStatus, member } = useRoute().params ?? {};
  useScreenTitle(member && `${title} for ${member.name}`);
  return {
    status,
    member,
    setStatus: value => navigation.setParams({ status: value }),
  };
}
