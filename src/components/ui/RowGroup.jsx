import { Children, Fragment } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import Card from './Card';
import Divider from './Divider';
import { useRowGap } from './useRowGap';

/** A card of rows with dividers between them. `header` sits above the rows, edge to edge. */
export default function RowGroup({ header, children }) {
  const rows = Children.toArray(children);
  const { gapIndex, gapHeight, setRowHeight } = useRowGap(
    rows.map(row => row.key),
  );
  const gap = <Animated.View style={{ height: gapHeight }} />;
  return (
    <Card padded={false}>
      {header}
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index === gapIndex && gap}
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
      {gapIndex === rows.length && gap}
    </Card>
  );
}
