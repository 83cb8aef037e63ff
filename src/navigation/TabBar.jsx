import { View } from 'react-native';
import CountBadge from '../components/ui/CountBadge';
import Icon from '../components/ui/Icon';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import { createStyleHook } from '../theme';
import { radii, sizes, spacing } from '../theme/metrics';

export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {state.routes.map((route, index) => {
        const { icon, tabBarBadge } = descriptors[route.key].options;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={
              tabBarBadge ? `${route.name}, ${tabBarBadge} unread` : route.name
            }
            // The label cannot scale, so iOS enlarges it on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={route.name}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.disc, isSelected && styles.selectedDisc]}
            >
              <Icon
                icon={icon}
                color={isSelected ? 'onPrimary' : 'textMuted'}
              />
              <CountBadge
                count={tabBarBadge}
                variant="alert"
                style={styles.badge}
              />
            </View>
            <Text
              variant="micro"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'primary' : 'textMuted'}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.tabBar,
  },
  // Sized from its label, so that six tabs fit a 320-point screen.
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xxs,
  },
  disc: {
    width: sizes.tabDisc,
    height: sizes.tabDisc,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedDisc: { backgroundColor: colors.primary },
  badge: { position: 'absolute', top: -spacing.xxs, right: -spacing.label },
}));
