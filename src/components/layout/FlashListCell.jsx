import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The CellRendererComponent of every FlashList. It drops a layout event for an index that the cell
 * no longer has; FlashList throws on one that arrives after the data has shrunk.
 */
export default function FlashListCell({ index, onLayout, ...props }) {
  const mountedIndex = useRef(null);

  useLayoutEffect(() => {
    mountedIndex.current = index;
    return () => {
      mountedIndex.current = null;
    };
  }, [index]);

  function handleLayout(event) {
    if (mountedIndex.current === index) onLayout(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}
