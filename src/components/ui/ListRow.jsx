import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** A tappable row ends in a chevron unless `trailing` is given; null shows nothing. `children` follow the subtitle. */
export default function ListRow({
  leading,
  title,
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
      <Row gap="md" wrap style={styles.content}>
        <Column
          style={[styles.text, { flexBasis: sizes.minRowText * fontScale }]}
        >
          <Text variant="rowTitle">{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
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
