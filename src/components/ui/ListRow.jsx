import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import Column from './Column';
import Icon from './Icon';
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
  const Container = props.onPress ? Touchable : View;
  const hasChevron = Boolean(props.onPress) && trailing === undefined;
  return (
    <Container style={styles.row} {...props}>
      {leading}
      <Column fill>
        <Text variant="rowTitle">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {hasChevron ? <Icon icon={ChevronRight} /> : trailing}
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
});
