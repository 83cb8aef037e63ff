import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePermittedItems } from '../../hooks/usePermissions';
import { createStyleHook } from '../../theme';
import { radii, sizes, spacing } from '../../theme/metrics';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** `shortcuts` are `{ title, icon, routeName, params?, permission? }`, four to a row. `params` is the default for each. */
export default function ShortcutGrid({ shortcuts, params }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const permittedShortcuts = usePermittedItems(shortcuts);
  return (
    <View style={styles.grid}>
      {permittedShortcuts.map(shortcut => (
        <Touchable
          key={shortcut.routeName}
          requiresConnection
          onPress={() =>
            navigation.navigate(shortcut.routeName, shortcut.params ?? params)
          }
          style={styles.shortcut}
        >
          <View style={styles.disc}>
            <Icon icon={shortcut.icon} color="primary" />
          </View>
          <Text variant="caption" weight="semibold" align="center" compact>
            {shortcut.title}
          </Text>
        </Touchable>
      ))}
    </View>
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
}));
