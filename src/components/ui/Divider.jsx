import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { sizes, spacing } from '../../theme/metrics';

export default function Divider({ inset = false }) {
  const styles = useStyles();
  return <View style={[styles.divider, inset && styles.inset]} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  divider: { height: sizes.border, backgroundColor: colors.divider },
  inset: { marginHorizontal: spacing.card },
}));
