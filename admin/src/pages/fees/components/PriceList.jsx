import '../../../css/fees.css';

/** `rows` is a list of `{ label, value }` that ends with the total. */
export function PriceList({ rows }) {
  return (
    <dl className="price-list">
      {rows.map(({ label, value }, index) => (
        <div key={index}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
