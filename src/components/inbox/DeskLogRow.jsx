import { StyleSheet } from 'react-native';
import { formatTime } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { sizes, spacing } from '../../theme/metrics';
import Avatar from '../ui/Avatar';
import Caption from '../ui/Caption';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** A logged mail notice. `footer` is outside the tappable area, so it can hold buttons. */
export default function DeskLogRow({
  item,
  details,
  badge,
  footer,
  onPress,
  children,
}) {
  return (
    <>
      <Touchable onPress={onPress}>
        <Row gap="md" align="flex-start" style={styles.row}>
          <Avatar member={item.member} />
          <Column fill gap="xxs">
            <Row>
              <Column fill>
                <Text variant="rowTitle" numberOfLines={2}>
                  {item.member.name}
                </Text>
              </Column>
              {badge}
            </Row>
            <Caption>
              {joinDetails(...details, formatTime(item.receivedAt))}
            </Caption>
            {children}
          </Column>
        </Row>
      </Touchable>
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  footer: {
    paddingLeft: spacing.card + sizes.avatar + spacing.md,
    paddingRight: spacing.card,
    paddingBottom: spacing.md,
  },
});
