import { useState } from 'react';
import { usePagedQuery } from '../../api/hooks';
import { BatchLink } from '../../components/BatchLink';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SearchBox } from '../../components/forms/SearchBox';
import { QueryState } from '../../components/QueryState';
import { Pager } from '../../components/tables/Pager';
import { BatchTrendChart } from '../batches/BatchTrendChart';

const PAGE_SIZE = 4;

export function TrendsCard() {
  const [search, setSearch] = useState('');
  const { query, pager } = usePagedQuery('/batches', {
    status: 'active',
    search,
    limit: PAGE_SIZE,
  });
  return (
    <Card
      title="Trends by batch"
      subtitle="Attendance and average score, week by week"
      actions={<SearchBox label="Search batches" value={search} onChange={setSearch} />}
    >
      <QueryState query={query}>
        {({ items }) => (
          <div className="trend-grid">
            {items.length === 0 && <EmptyState title="No running batch matches" />}
            {items.map((batch) => (
              <figure key={batch.id}>
                <figcaption>
                  <BatchLink {...batch} />
                </figcaption>
                <BatchTrendChart batch={batch} />
              </figure>
            ))}
          </div>
        )}
      </QueryState>
      <Pager label="Batches" {...pager} />
    </Card>
  );
}
