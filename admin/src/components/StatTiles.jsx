import '../css/cards.css';

/** `tiles` is a list of `{ label, value, detail? }`. */
export function StatTiles({ tiles }) {
  return (
    <dl className="stat-tiles">
      {tiles.map(({ label, value, detail }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd className="stat-value">{value}</dd>
          {detail && <dd className="detail">{detail}</dd>}
        </div>
      ))}
    </dl>
  );
}
