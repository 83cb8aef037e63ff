import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import Caption from '../ui/Caption';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function UnreadCard({ label, icon, tone, count, segment }) {
  const navigation = useNavigation();
  const openInbox = () => navigation.navigate('Inbox', { segment });
  return (
    <Card onPress={openInbox} style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} tone={count > 0 ? tone : 'neutral'} />
        <Column fill>
          <Text variant="rowTitle">
            {count > 0 ? `${count} new` : 'No new'}
          </Text>
          <Caption>{label}</Caption>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Keeps the label on one line in half of a 320-point screen.
  card: { paddingRight: spacing.xs, paddingVertical: spacing.md },
});
