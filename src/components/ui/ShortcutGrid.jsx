import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/** `shortcuts` are `{ title, icon, routeName }`, four to a row. Each opens its route with `params`. */
export default function ShortcutGrid({ shortcuts, params }) {
  const navigation = useNavigation();
  return (
    <Card padded={false} style={styles.grid}>
      {shortcuts.map(({ title, icon, routeName }) => (
        <Touchable
          key={routeName}
          requiresConnection
          onPress={() => navigation.navigate(routeName, params)}
          style={styles.shortcut}
        >
          <IconTile icon={icon} />
          <Text variant="caption" weight="semibold" align="center" compact>
            {title}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.sm },
  shortcut: {
    width: '25%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
