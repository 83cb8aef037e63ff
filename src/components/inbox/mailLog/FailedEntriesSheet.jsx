import { getErrorMessage } from '../../../api/errorMessages';
import { capitalizeText } from '../../../lib/text';
import { useNow } from '../../../stores/clockStore';
import { removeLogEntry } from '../../../stores/mailLogStore';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import Caption from '../../ui/Caption';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { describeSender } from '../mail/mailLabels';
import { canRetryEntry, describeEntry, isEntryExpired } from './logEntries';

export default function FailedEntriesSheet({
  entries,
  onRetry,
  ...sheetProps
}) {
  const now = useNow();
  return (
    <BottomSheet title="Mail to check" {...sheetProps}>
      {entries.map(entry => (
        <Card key={entry.attempt.key}>
          <Column gap="sm">
            <Column>
              <Text variant="rowTitle">
                {capitalizeText(describeEntry(entry))}
              </Text>
              <Caption>{describeSender(entry)}</Caption>
            </Column>
            <Caption color="error">
              {isEntryExpired(entry, now)
                ? 'This is over a day old. Check their mail before you log it again.'
                : getErrorMessage(entry.error)}
            </Caption>
            <Row wrap>
              {canRetryEntry(entry, now) && (
                <Button
                  title="Try again"
                  compact
                  requiresConnection
                  onPress={() => onRetry(entry)}
                />
              )}
              <Button
                title="Dismiss"
                variant="danger"
                compact
                onPress={() => removeLogEntry(entry)}
              />
            </Row>
          </Column>
        </Card>
      ))}
    </BottomSheet>
  );
}
