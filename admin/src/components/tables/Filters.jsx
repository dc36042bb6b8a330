import { dateField, MAX_NAME_LENGTH } from '@frontbench/rules/fields';
import { useEffect, useState } from 'react';
import { IoSearch } from 'react-icons/io5';
import { useDebouncedCallback } from 'use-debounce';
import '../../css/forms.css';

const SEARCH_DELAY_MS = 250;

export function FilterBar({ children }) {
  return <div className="filter-bar">{children}</div>;
}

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

/** `options` maps each value to its label. */
export function SelectOptions({ options }) {
  return Object.entries(options).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

export function FilterSelect({ label, options, value = '', onChange }) {
  return (
    <select
      className="input"
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
    >
      <SelectOptions options={options} />
    </select>
  );
}

/** Ignores a partly typed year, such as 0020. */
export function FilterDate({ label, value = '', onChange }) {
  function handleChange({ target }) {
    if (target.value === '' || dateField.safeParse(target.value).success) onChange(target.value);
  }

  return (
    <label className="filter-date">
      {label}
      <input type="date" className="input" defaultValue={value} onChange={handleChange} />
    </label>
  );
}
