import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import Caption from './Caption';
import Column from './Column';
import Row from './Row';
import Text from './Text';

/** A list's header, with the formatted `count` and `total` of all its rows. */
export default function ListTotal({ count, total, caption }) {
  return (
    <Column accessible gap="xxs" style={styles.header}>
      <Row justify="space-between" wrap>
        <Text variant="section" color="textMuted">
          {count}
        </Text>
        <Text variant="heading">{total}</Text>
      </Row>
      {Boolean(caption) && <Caption>{caption}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: spacing.xxs },
});
