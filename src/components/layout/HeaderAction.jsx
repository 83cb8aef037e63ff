import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Shows `children` at the end of the stack's header while it is mounted. */
export default function HeaderAction({ children }) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => children });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [children, navigation]);
  return null;
}
