import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { radii, sizes, spacing } from '../../theme/metrics';
import CountBadge from './CountBadge';
import Text from './Text';
import Touchable from './Touchable';

/** `options` are `{ value, label, count? }`. */
export default function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              align="center"
              compact
            >
              {option.label}
            </Text>
            <CountBadge count={option.count} variant="tonal" />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  // Sized from its label, so that a long one fits a narrow phone.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.label,
    minHeight: sizes.touchTarget,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.primary },
}));
