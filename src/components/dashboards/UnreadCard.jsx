import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function UnreadCard({ label, icon, tone, count, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} tone={count > 0 ? tone : 'neutral'} />
        <Column fill>
          <Text variant="rowTitle">
            {count > 0 ? `${count} new` : 'No new'}
          </Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Keeps the label on one line in half of a 320-point screen.
  card: { paddingRight: spacing.xs, paddingVertical: spacing.md },
});
