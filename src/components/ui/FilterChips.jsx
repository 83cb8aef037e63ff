import { ScrollView } from 'react-native';
import { createStyleHook } from '../../theme';
import { radii, sizes, spacing } from '../../theme/metrics';
import Text from './Text';
import Touchable from './Touchable';

/** A choice among more options than a SegmentedControl fits. `options` are `{ value, label }`. */
export default function FilterChips({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              compact
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Scrolls to the screen's edges, past the gutter.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  chip: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
