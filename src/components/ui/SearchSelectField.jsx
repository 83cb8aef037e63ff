import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import FlashListCell from '../layout/FlashListCell';
import ListCell from '../layout/ListCell';
import { useContentPadding } from '../layout/ScrollContent';
import BottomSheet from './BottomSheet';
import Footnote from './Footnote';
import Icon from './Icon';
import ListRow from './ListRow';
import PickerField from './PickerField';
import SearchField from './SearchField';

/** A form's choice from a long list. `options` are `{ value, label, subtitle }`. */
export default function SearchSelectField({
  name,
  label,
  hint,
  options,
  searchPlaceholder,
}) {
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === field.value);

  function selectValue(value) {
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        title={selectedOption?.label ?? field.value}
        subtitle={selectedOption?.subtitle}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={label}
        tall
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <OptionSearch
          placeholder={searchPlaceholder}
          options={options}
          selectedValue={field.value}
          onSelect={selectValue}
        />
      </BottomSheet>
    </>
  );
}

function OptionSearch({ placeholder, options, selectedValue, onSelect }) {
  const padding = useContentPadding();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ label, subtitle }) =>
    `${label} ${subtitle}`.toLowerCase().includes(searchText.toLowerCase()),
  );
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
        renderItem={({ item: { value, label, subtitle }, index }) => (
          <ListCell isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListRow
              role="radio"
              aria-checked={value === selectedValue}
              title={label}
              subtitle={subtitle}
              trailing={
                value === selectedValue && <Icon icon={Check} color="primary" />
              }
              onPress={() => onSelect(value)}
            />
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
