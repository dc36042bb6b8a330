import '../../css/tables.css';

/**
 * `columns` is a list of `{ header, render(row), kind? }`, where `kind` is number or actions.
 * In a narrow container each row becomes a stack of labelled values under its first cell.
 */
export function Table({ label, columns, rows, getRowKey = (row) => row.id }) {
  return (
    <div className="table-frame">
      <table aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ header, kind }) => (
              <th key={header} scope="col" data-kind={kind}>
                <span className={kind === 'actions' ? 'visually-hidden' : undefined}>{header}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={getRowKey(row)}>
              {columns.map(({ header, kind, render }) => (
                <td key={header} data-label={header} data-kind={kind}>
                  <div>{render(row) ?? (kind !== 'actions' && '—')}</div>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
