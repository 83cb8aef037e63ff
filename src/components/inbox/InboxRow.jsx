import { View } from 'react-native';
import { formatTime } from '../../lib/dates';
import { createStyleHook } from '../../theme';
import { radii, sizes, spacing } from '../../theme/metrics';
import Caption from '../ui/Caption';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** `item` is a phone message or a mail notice. A read one loses its weight and dot. */
export default function InboxRow({
  item,
  icon,
  tone,
  title,
  onPress,
  children,
}) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column fill gap="xxs">
        <Row gap="label">
          <Text
            variant="rowTitle"
            weight={item.read ? 'medium' : 'bold'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          <Caption>{formatTime(item.receivedAt)}</Caption>
          {!item.read && (
            <View role="img" aria-label="Unread" style={styles.dot} />
          )}
        </Row>
        {children}
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  dot: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
