import { StyleSheet } from 'react-native';
import { formatRelativeDay } from '../../lib/dates';
import { spacing } from '../../theme/metrics';
import Column from '../ui/Column';
import Text from '../ui/Text';

/** Aligns `children` to their sender's side, under the day's heading if there is a `separatorDate`. */
export default function MessageRow({ isOwn, separatorDate, today, children }) {
  return (
    <Column
      gap="label"
      align={isOwn ? 'flex-end' : 'flex-start'}
      style={styles.row}
    >
      {separatorDate && (
        <Text
          role="heading"
          variant="caption"
          color="textMuted"
          style={styles.separator}
        >
          {formatRelativeDay(separatorDate, today)}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.label },
  separator: { alignSelf: 'center', marginVertical: spacing.label },
});
