import '../css/cards.css';

/** `details` maps each label to its value. */
export function DetailList({ details }) {
  return (
    <dl className="detail-list">
      {Object.entries(details).map(([label, value]) => (
        <div key={label}>
          <dt className="detail">{label}</dt>
          <dd>{value ?? '—'}</dd>
        </div>
      ))}
    </dl>
  );
}
