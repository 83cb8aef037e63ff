import { StyleSheet } from 'react-native';
import { formatDateTime } from '../../../lib/dates';
import { spacing } from '../../../theme/metrics';
import DetailRow from '../../ui/DetailRow';
import RowGroup from '../../ui/RowGroup';
import Text from '../../ui/Text';

/** `children` are further rows, shown below the text. */
export default function PhoneMessageCard({ message, children }) {
  return (
    <RowGroup>
      <Text variant="heading" weight="medium" selectable style={styles.text}>
        {message.text}
      </Text>
      {children}
      {message.callerNumber && (
        <DetailRow label="Number" value={message.callerNumber} />
      )}
      <DetailRow label="Received" value={formatDateTime(message.receivedAt)} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.card, paddingVertical: spacing.gutter },
});
