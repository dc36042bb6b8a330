import { MAX_NAME_LENGTH } from '@frontbench/rules/fields';
import { useEffect, useState } from 'react';
import TextBox from './forms/TextBox';
import IconButton from './IconButton';

const DEBOUNCE_MS = 300;

/** Calls the stable function `onSearch` with the trimmed text once typing pauses. */
export default function SearchField({ label, onSearch }) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <TextBox
      isRound
      icon="search-outline"
      label={label}
      placeholder={label}
      enterKeyHint="search"
      maxLength={MAX_NAME_LENGTH}
      value={text}
      onChangeText={setText}
      trailing={
        text !== '' && <IconButton icon="close" label="Clear search" onPress={() => setText('')} />
      }
    />
  );
}
