import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import Button from './Button';
import Column from './Column';
import IconHeading from './IconHeading';

/** Takes IconHeading's props. `action` holds the props of an optional Button. */
export default function EmptyState({ action, ...headingProps }) {
  return (
    <Column gap="sm" align="center" style={styles.container}>
      <IconHeading {...headingProps} />
      {action && <Button variant="tonal" style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.emptyState,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xl,
  },
  action: { minWidth: sizes.minCell },
});
