import { dateField } from '@frontbench/rules/fields';
import '../../css/forms.css';
import { SelectOptions } from '../forms/SelectOptions';

export function FilterBar({ children }) {
  return <div className="filter-bar">{children}</div>;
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
      <span>{label}</span>
      <input type="date" className="input" defaultValue={value} onChange={handleChange} />
    </label>
  );
}
