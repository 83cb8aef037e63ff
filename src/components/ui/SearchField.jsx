import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useRef, useState } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { MAX_SHORT_TEXT_LENGTH } from '../../lib/validation';
import IconButton from './IconButton';
import Input from './Input';
import { SheetPhaseContext } from './sheetPhase';

/** Holds its own text, so a keystroke re-renders nothing else. `onSearch` is called after a pause. */
export default function SearchField({
  autoFocus = false,
  onSearch,
  ...inputProps
}) {
  const focusProps = useAutoFocus(autoFocus);
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());

  useEffect(() => {
    onSearch(searchText);
  }, [onSearch, searchText]);

  return (
    <SearchInput
      value={text}
      onChangeText={setText}
      {...focusProps}
      {...inputProps}
    />
  );
}

/** In a sheet, focus waits until it is shown: Android opens no keyboard for a window that is not yet focusable. */
function useAutoFocus(autoFocus) {
  const ref = useRef(null);
  const sheetPhase = use(SheetPhaseContext);
  useEffect(() => {
    if (autoFocus && sheetPhase === 'shown') ref.current.focus();
  }, [autoFocus, sheetPhase]);
  return { ref, autoFocus: autoFocus && sheetPhase === null };
}

/** The input of a SearchField, for a screen that holds the text itself. */
export function SearchInput({
  placeholder,
  value,
  isClearable = value !== '',
  onChangeText,
  ...inputProps
}) {
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SHORT_TEXT_LENGTH}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        isClearable && (
          <IconButton
            icon={X}
            label="Clear search"
            color="textMuted"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
