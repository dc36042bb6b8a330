/** `options` maps each value to its label. */
export function SelectOptions({ options }) {
  return Object.entries(options).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}
