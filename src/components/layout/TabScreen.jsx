import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../theme/metrics';
import Caption from '../ui/Caption';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Screen from './Screen';

/** A tab's root: a large title with one `action`, then an optional fixed `header`. */
export default function TabScreen({
  overline,
  title,
  action,
  header,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const titleRow = (
    <Row wrap={fontScale > 1} style={styles.titleRow}>
      {/* With large text, the action moves below the title. */}
      <Column style={[styles.title, { flexBasis: sizes.minCell * fontScale }]}>
        {overline && <Caption numberOfLines={1}>{overline}</Caption>}
        <Text role="heading" variant="title" numberOfLines={2} compact>
          {title}
        </Text>
      </Column>
      {action}
    </Row>
  );
  return (
    <Screen
      style={{ paddingTop: insets.top }}
      header={
        <>
          {titleRow}
          {header}
        </>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: sizes.button, alignContent: 'center' },
  title: { flexGrow: 1, flexShrink: 1 },
});
