import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useCurrentMember } from '../../api/dashboards/home';

const STORAGE_KEY = 'portico.pushPromptDismissedBy';

/** Remembers that this member answered the prompt on this phone. Dismissed until storage has been read. */
export function usePushPromptDismissal() {
  const memberId = useCurrentMember().id;
  const [isDismissed, setIsDismissed] = useState(true);

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(storedId =>
      setIsDismissed(storedId === memberId),
    );
  }, [memberId]);

  function dismissPrompt() {
    setIsDismissed(true);
    return AsyncStorage.setItem(STORAGE_KEY, memberId);
  }

  return { isDismissed, dismissPrompt };
}
