import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import Caption from './Caption';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** A tappable row ends in a chevron unless `trailing` is given; null shows nothing. `children` follow the subtitle. */
export default function ListRow({
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  title,
  titleLineCount,
  subtitle,
  trailing,
  children,
  ...props
}) {
  const { fontScale } = useWindowDimensions();
  const Container = props.onPress ? Touchable : View;
  const hasChevron = Boolean(props.onPress) && trailing === undefined;
  return (
    <Container style={styles.row} {...props}>
      {leading}
      <Row gap="md" justify="flex-end" wrap style={styles.content}>
        <Column
          style={[styles.text, { flexBasis: sizes.minRowText * fontScale }]}
        >
          <Text variant="rowTitle" numberOfLines={titleLineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
          {children}
        </Column>
        {trailing}
      </Row>
      {hasChevron && <Icon icon={ChevronRight} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
});
