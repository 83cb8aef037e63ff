import BellRing from 'lucide-react-native/icons/bell-ring';
import Button from '../ui/Button';
import Card from '../ui/Card';
import CellRow from '../ui/CellRow';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { usePushPromptDismissal } from './usePushPromptDismissal';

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
          <Text variant="caption" color="textMuted">
            Get a notification when someone calls, mail comes in or your guest
            arrives.
          </Text>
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
