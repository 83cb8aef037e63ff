import { StyleSheet } from 'react-native';
import { formatTime } from '../../lib/dates';
import Text from './Text';

/** The leading time column of a ListRow. */
export default function StartTime({ instant }) {
  return (
    <Text variant="label" weight="bold" color="primary" style={styles.time}>
      {formatTime(instant)}
    </Text>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
