import { useNavigation } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../theme/metrics';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const SHORTCUTS = [
  { title: 'Invite', icon: UserPlus, routeName: 'InviteMember' },
  { title: 'New invoice', icon: FilePlus, routeName: 'NewInvoice' },
];

export default function ManageCard() {
  const navigation = useNavigation();
  return (
    <Card padded={false} style={styles.grid}>
      {SHORTCUTS.map(({ title, icon, routeName }) => (
        <Touchable
          key={routeName}
          requiresConnection
          onPress={() => navigation.navigate(routeName)}
          style={styles.shortcut}
        >
          <IconTile icon={icon} />
          <Text
            variant="caption"
            weight="semibold"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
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
    paddingVertical: spacing.sm,
  },
});
