import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { radii, sizes, spacing } from '../../theme/metrics';
import Text from './Text';

const MAX_SHOWN_COUNT = 99;
const VARIANTS = {
  alert: { background: 'alert', text: 'onAlert' },
  primary: { background: 'primary', text: 'onPrimary' },
  tonal: { background: 'primaryContainer', text: 'primary' },
};

/** Renders nothing for a count of zero. */
export default function CountBadge({ count, variant = 'primary', style }) {
  const { colors } = useTheme();
  if (!count) return null;
  const { background, text } = VARIANTS[variant];
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      <Text variant="badge" color={text} compact>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.countBadge,
    minHeight: sizes.countBadge,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
