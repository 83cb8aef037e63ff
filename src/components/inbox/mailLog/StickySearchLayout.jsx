import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createStyleHook } from '../../../theme';
import { READABLE_COLUMN, sizes, spacing } from '../../../theme/metrics';
import { useContentPadding } from '../../layout/ScrollContent';

const MIN_VISIBLE_ROW_COUNT = 2;
const MIN_SEARCH_AREA_HEIGHT =
  sizes.input + spacing.sm + MIN_VISIBLE_ROW_COUNT * sizes.listRow;

/**
 * Scrolls `fields`, `searchInput` and the results above the keyboard. A new `searchText` scrolls
 * `fields` away as far as the first rows need. Unlike ScrollContent, it never scrolls on a change of
 * focus or selection, which a tap on a row causes.
 */
export default function StickySearchLayout({
  fields,
  searchInput,
  searchText,
  children,
}) {
  const styles = useStyles();
  const padding = useContentPadding();
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const scrollRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [fieldsHeight, setFieldsHeight] = useState(0);
  const spareHeight = Math.max(viewportHeight - MIN_SEARCH_AREA_HEIGHT, 0);
  const searchOffset = Math.max(fieldsHeight - spareHeight, 0);

  const scrollToResults = useEffectEvent(() =>
    scrollRef.current.scrollTo({ y: searchOffset, animated: false }),
  );
  useEffect(() => {
    if (searchText) scrollToResults();
  }, [searchText]);

  return (
    <ScrollView
      ref={scrollRef}
      stickyHeaderIndices={[1]}
      keyboardShouldPersistTaps="always"
      onLayout={({ nativeEvent }) =>
        setViewportHeight(nativeEvent.layout.height)
      }
      style={{ marginBottom: keyboardHeight }}
      // Keeps the offset when the results are short.
      contentContainerStyle={[
        READABLE_COLUMN,
        { minHeight: viewportHeight + searchOffset },
      ]}
    >
      <View
        onLayout={({ nativeEvent }) =>
          setFieldsHeight(nativeEvent.layout.height)
        }
        style={[padding, styles.fields]}
      >
        {fields}
      </View>
      <View style={[padding, styles.search]}>{searchInput}</View>
      <View style={[padding, styles.results]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  fields: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: 0 },
  search: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
    backgroundColor: colors.background,
  },
  results: { gap: spacing.sm, paddingTop: spacing.xs },
}));
