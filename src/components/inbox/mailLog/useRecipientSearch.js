import { useRef, useState } from 'react';
import { useMailRecipients } from '../../../api/inbox/deskMailNotices';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

/**
 * The rows change only on a keystroke, which removes them at once. Late results thus never replace a
 * row that is about to be tapped.
 */
export function useRecipientSearch(memberId) {
  const inputRef = useRef(null);
  const [inputText, setInputText] = useState('');
  const [searchText, setSearchText] = useState('');
  const isTyping = useDebouncedValue(searchText) !== searchText;
  const query = useMailRecipients({ memberId, searchText, enabled: !isTyping });

  function changeText(text) {
    setInputText(text);
    setSearchText(text.trim());
  }

  function focusInput() {
    inputRef.current.focus();
  }

  /** Empties the input for the next name, and keeps the rows. */
  function resetInput() {
    if (inputText === '') return;
    setInputText('');
    focusInput();
  }

  return {
    query,
    searchText,
    focusInput,
    resetInput,
    inputProps: {
      ref: inputRef,
      value: inputText,
      isClearable: searchText !== '',
      onChangeText: changeText,
    },
  };
}
