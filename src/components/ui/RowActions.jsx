import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import Row from './Row';

/** Compact buttons or chips below a ListRow's text. */
export default function RowActions({ children }) {
  return (
    <Row wrap style={styles.actions}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.sm },
});
