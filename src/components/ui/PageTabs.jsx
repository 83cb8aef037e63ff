import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { sizes, spacing } from '../../theme/metrics';
import Text from './Text';
import Touchable from './Touchable';

/** Underlined tabs for a screen's header. `value` is one of `titles`. */
export default function PageTabs({ titles, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {titles.map(title => {
        const isSelected = title === value;
        return (
          <Touchable
            key={title}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ left: spacing.md, right: spacing.md }}
            onPress={() => onChange(title)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="rowTitle"
              color={isSelected ? 'primary' : 'textMuted'}
              compact
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The negative margin extends the rule to the screen's edges.
  bar: {
    flexDirection: 'row',
    gap: spacing.lg,
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
  },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: sizes.focusBorder,
    borderBottomColor: colors.background,
  },
  selectedTab: { borderBottomColor: colors.primary },
}));
