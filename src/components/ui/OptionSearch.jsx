import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { searchItems } from '../../lib/search';
import { spacing } from '../../theme/metrics';
import FlashListCell from '../layout/FlashListCell';
import ListCell from '../layout/ListCell';
import { useContentPadding } from '../layout/ScrollContent';
import Footnote from './Footnote';
import OptionRow from './OptionRow';
import SearchField from './SearchField';

export default function OptionSearch({ placeholder, options, ...rowProps }) {
  const padding = useContentPadding();
  const [searchText, setSearchText] = useState('');
  const matches = searchItems(options, searchText, ({ label, subtitle }) => [
    label,
    subtitle,
  ]);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={placeholder}
          autoFocus
          onSearch={setSearchText}
        />
      </View>
      <FlashList
        CellRendererComponent={FlashListCell}
        // Another search starts at the top.
        key={searchText}
        data={matches}
        keyExtractor={option => option.value}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === matches.length - 1}>
            <OptionRow option={item} {...rowProps} />
          </ListCell>
        )}
        ListEmptyComponent={<Footnote>Nothing matches that search.</Footnote>}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
