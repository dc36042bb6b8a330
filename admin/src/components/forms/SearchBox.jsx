import { MAX_NAME_LENGTH } from '@frontbench/rules/fields';
import { useEffect, useState } from 'react';
import { IoSearch } from 'react-icons/io5';
import { useDebouncedCallback } from 'use-debounce';
import '../../css/forms.css';

const SEARCH_DELAY_MS = 250;

/** Calls `onChange` when typing pauses, or on Enter. */
export function SearchBox({ label, value = '', onChange }) {
  const [text, setText] = useState(value);
  const reportChange = useDebouncedCallback(onChange, SEARCH_DELAY_MS);

  useEffect(() => {
    if (!reportChange.isPending()) setText(value);
  }, [value, reportChange]);

  function handleChange(event) {
    setText(event.target.value);
    reportChange(event.target.value);
  }

  function handleKeyDown(event) {
    if (event.key !== 'Enter') return;
    // Enter must not submit an enclosing form.
    event.preventDefault();
    reportChange.flush();
  }

  return (
    <div className="search-box">
      <IoSearch aria-hidden />
      <input
        type="search"
        className="input"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_NAME_LENGTH}
        value={text}
        onChange={handleChange}
        onKeyDown={handleKeyDown}
      />
    </div>
  );
}
