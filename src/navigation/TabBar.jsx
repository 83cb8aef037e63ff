import { View } from 'react-native';
import { useDeskTodos } from '../api/dashboards/deskHub';
import CountBadge from '../components/ui/CountBadge';
import Icon from '../components/ui/Icon';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import { useToastClearance } from '../hooks/useToastClearance';
import { createStyleHook } from '../theme';
import { READABLE_COLUMN, radii, sizes, spacing } from '../theme/metrics';

export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const updateToastClearance = useToastClearance();
  return (
    <View
      role="tablist"
      onLayout={updateToastClearance}
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {state.routes.map((route, index) => {
        const { icon, tabBarBadge } = descriptors[route.key].options;
        const tabProps = {
          name: route.name,
          icon,
          isSelected: index === state.index,
          onPress: () => navigation.navigate(route.name, route.params),
        };
        return route.name === 'Desk' ? (
          <DeskTab key={route.key} {...tabProps} />
        ) : (
          <Tab
            key={route.key}
            count={tabBarBadge}
            countLabel="unread"
            {...tabProps}
          />
        );
      })}
    </View>
  );
}

/** A component of its own, so that a member's cache never holds a Desk query. */
function DeskTab(tabProps) {
  const count = useDeskTodos().data?.todoCount;
  return <Tab count={count} countLabel="to do" {...tabProps} />;
}

function Tab({ name, icon, count, countLabel, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count ? `${name}, ${count} ${countLabel}` : name}
      // The label cannot scale, so iOS enlarges it on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        collapsable={false}
        style={[styles.disc, isSelected && styles.selectedDisc]}
      >
        <Icon icon={icon} color={isSelected ? 'onPrimary' : 'textMuted'} />
        <CountBadge count={count} variant="alert" style={styles.badge} />
      </View>
      <Text
        variant="micro"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'primary' : 'textMuted'}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  bar: {
    ...READABLE_COLUMN,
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
