import { View } from 'react-native';
import { createStyleHook } from '../../../theme';
import { radii, spacing } from '../../../theme/metrics';
import Text from '../../ui/Text';

/** A message's text outside its thread. It is selectable, so that it can be copied. */
export default function MessageQuote({ text }) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text selectable>{text}</Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  quote: {
    padding: spacing.card,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
