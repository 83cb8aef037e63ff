import { Children, Fragment } from 'react';
import { View } from 'react-native';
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
    <Card padded={false}>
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
