import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sizes } from '../../theme/metrics';
import Row from './Row';

/** Gives its children equal widths, and stacks them below `minWidth`, a size token that scales with the text. */
export default function CellRow({ minWidth = 'minCell', children }) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: sizes[minWidth] * fontScale,
  };
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={cellStyle}>
          {child}
        </View>
      ))}
    </Row>
  );
}
