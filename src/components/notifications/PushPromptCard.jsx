import AsyncStorage from '@react-native-async-storage/async-storage';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState } from 'react';
import { useCurrentMember } from '../../api/dashboards/home';
import Button from '../ui/Button';
import Caption from '../ui/Caption';
import Card from '../ui/Card';
import CellRow from '../ui/CellRow';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';

const STORAGE_KEY = 'portico.pushPromptDismissedBy';

/** Says why the app wants the permission. `onAccept` shows the system prompt and returns a promise. */
export default function PushPromptCard({ onAccept }) {
  const { isDismissed, dismissPrompt } = usePushPromptDismissal();
  if (isDismissed) return null;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={BellRing} />
        <Column fill>
          <Text variant="rowTitle">Hear from reception at once</Text>
          <Caption>
            Get a notification when someone calls, mail comes in or your guest
            arrives.
          </Caption>
        </Column>
      </Row>
      <CellRow>
        <Button
          title="Not now"
          variant="outline"
          compact
          onPress={dismissPrompt}
        />
        <Button
          title="Turn on"
          compact
          onPress={() => onAccept().then(dismissPrompt)}
        />
      </CellRow>
    </Card>
  );
}

/** Remembers that this member answered the prompt on this phone. Dismissed until storage has been read. */
function usePushPromptDismissal() {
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
