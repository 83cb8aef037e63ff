import { isRefused } from '../../../api/client/httpClient';
import { getErrorMessage } from '../../../api/errorMessages';
import { capitalizeText } from '../../../lib/text';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import Caption from '../../ui/Caption';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { describeSender } from '../mail/mailLabels';
import { describeEntry } from './logEntries';

export default function FailedEntriesSheet({
  entries,
  onRetry,
  onDiscard,
  ...sheetProps
}) {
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
            <Caption color="error">{getErrorMessage(entry.error)}</Caption>
            <Row wrap>
              {!isRefused(entry.error) && (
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
                onPress={() => onDiscard(entry)}
              />
            </Row>
          </Column>
        </Card>
      ))}
    </BottomSheet>
  );
}
