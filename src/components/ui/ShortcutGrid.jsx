import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePermittedItems } from '../../hooks/usePermissions';
import { createStyleHook } from '../../theme';
import { radii, sizes, spacing } from '../../theme/metrics';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * Round buttons, four to a row. Each of `shortcuts` has `{ title, icon, permission?, badge? }` and either
 * `onPress` or a `routeName`, which opens with its own `params` or else the grid's.
 */
export default function ShortcutGrid({
  shortcuts,
  params,
  requiresConnection = true,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const permittedShortcuts = usePermittedItems(shortcuts);

  function openShortcut(shortcut) {
    if (shortcut.onPress) shortcut.onPress();
    else navigation.navigate(shortcut.routeName, shortcut.params ?? params);
  }

  return (
    <View style={styles.grid}>
      {permittedShortcuts.map(shortcut => (
        <Shortcut
          key={shortcut.title}
          shortcut={shortcut}
          requiresConnection={requiresConnection}
          onPress={() => openShortcut(shortcut)}
        />
      ))}
    </View>
  );
}

/** `badge` is `{ count, label, variant? }`. A screen reader hears `label` after the count. */
function Shortcut({ shortcut: { title, icon, badge }, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={
        badge?.count ? `${title}, ${badge.count} ${badge.label}` : title
      }
      style={styles.shortcut}
      {...touchableProps}
    >
      <View style={styles.disc}>
        <Icon icon={icon} color="primary" />
        {badge && (
          <CountBadge
            count={badge.count}
            variant={badge.variant}
            style={styles.badge}
          />
        )}
      </View>
      <Text variant="caption" weight="semibold" align="center" compact>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.gutter },
  shortcut: {
    width: '25%',
    alignItems: 'center',
    gap: spacing.label,
    paddingHorizontal: spacing.xxs,
  },
  disc: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  badge: { position: 'absolute', top: 0, right: -spacing.xxs },
}));
