import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Card from './Card';
import Divider from './Divider';
import { buildClosingStyle, useRowGap } from './useRowGap';

/** A card of rows with dividers between them. `header` sits above the rows, edge to edge. */
export default function RowGroup({ header, children }) {
  const rows = Children.toArray(children);
  const { gap, setRowHeight } = useRowGap(rows.map(row => row.key));
  const gapView = gap && (
    <Animated.View
      style={buildClosingStyle({ height: gap.height }, { height: 0 })}
    />
  );
  return (
    <Card padded={false} style={styles.card}>
      {header}
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {gap?.index === index && gapView}
          <View
            onLayout={({ nativeEvent }) =>
              setRowHeight(row.key, nativeEvent.layout.height)
            }
          >
            {index > 0 && <Divider inset />}
            {row}
          </View>
        </Fragment>
      ))}
      {gap?.index === rows.length && gapView}
    </Card>
  );
}

// Keeps a row's ripple inside the rounded corners.
const styles = StyleSheet.create({ card: { overflow: 'hidden' } });
