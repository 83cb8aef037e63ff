import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { radii, spacing } from '../../theme/metrics';
import Touchable from './Touchable';

export default function Card({ padded = true, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, padded && styles.padded, style]}
      {...props}
    />
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.card, gap: spacing.md },
}));
