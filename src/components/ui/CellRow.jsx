import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sizes } from '../../theme/metrics';
import Row from './Row';

/** Gives its children equal widths, and stacks them when the text size leaves too little room. */
export default function CellRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: sizes.minCell * fontScale,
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
