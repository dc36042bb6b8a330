import { joinDetails } from '@frontbench/rules/text';
import { useState } from 'react';
import { PAGE_SIZE } from '../../api/hooks';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StatTiles } from '../../components/StatTiles';
import { FilterSelect } from '../../components/tables/Filters';
import { Pager } from '../../components/tables/Pager';
import { Table } from '../../components/tables/Table';

const OUTCOME_LABELS = { created: 'New', matched: 'Matched', refused: 'Refused' };
const OUTCOME_TONES = { created: 'success', matched: 'neutral', refused: 'danger' };

function RowDetails({ row: { outcome, reason, changes, notes } }) {
  if (reason) return <p className="field-error">{reason}</p>;
  return (
    <>
      <p className="detail">{joinDetails(...changes) || (outcome === 'matched' && 'No change')}</p>
      {notes.map((note) => (
        <p key={note} className="roster-note">
          {note}
        </p>
      ))}
    </>
  );
}

const columns = [
  {
    header: 'Student',
    render: ({ values }) => (
      <>
        <strong>{values.name}</strong>
        <div className="detail">{joinDetails(values.phone, values.email)}</div>
      </>
    ),
  },
  { header: 'Row', render: ({ sheet, line }) => joinDetails(sheet, line) },
  {
    header: 'Result',
    render: ({ outcome }) => <Badge tone={OUTCOME_TONES[outcome]}>{OUTCOME_LABELS[outcome]}</Badge>,
  },
  { header: 'Details', render: (row) => <RowDetails row={row} /> },
];

/** Refused rows come first and rows with notes next, so that neither hides on a later page. */
function getRowPriority({ reason, notes }) {
  if (reason) return 0;
  return notes.length > 0 ? 1 : 2;
}

function RowsTable({ rows }) {
  const [pageNumber, setPageNumber] = useState(1);
  if (rows.length === 0) return <EmptyState title="No rows of this kind" />;
  const endIndex = pageNumber * PAGE_SIZE;
  return (
    <>
      <Table
        label="Rows"
        columns={columns}
        rows={rows.slice(endIndex - PAGE_SIZE, endIndex)}
        getRowKey={({ sheet, line }) => `${sheet} ${line}`}
      />
      <Pager
        label="Rows"
        pageNumber={pageNumber}
        hasNextPage={endIndex < rows.length}
        onPrevious={() => setPageNumber(pageNumber - 1)}
        onNext={() => setPageNumber(pageNumber + 1)}
      />
    </>
  );
}

export function RosterReport({ report: { counts, rows } }) {
  const [outcome, setOutcome] = useState('');
  const visibleRows = rows
    .filter((row) => !outcome || row.outcome === outcome)
    .sort((first, second) => getRowPriority(first) - getRowPriority(second));
  const tiles = [
    { label: 'New students', value: counts.created },
    { label: 'New parents', value: counts.newParents },
    { label: 'Matched rows', value: counts.matched },
    { label: 'Refused rows', value: counts.refused },
  ];
  return (
    <>
      <StatTiles tiles={tiles} />
      <Card
        title="Row by row"
        actions={
          <FilterSelect
            label="Show"
            options={{ '': 'All rows', ...OUTCOME_LABELS }}
            value={outcome}
            onChange={setOutcome}
          />
        }
      >
        <RowsTable key={`${outcome} ${visibleRows.length}`} rows={visibleRows} />
      </Card>
    </>
  );
}
