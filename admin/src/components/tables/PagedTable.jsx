import { usePagedQuery } from '../../api/hooks';
import { EmptyState } from '../EmptyState';
import { QueryState } from '../QueryState';
import { Pager } from './Pager';
import { Table } from './Table';

/** A Table of the `{ items, nextCursor }` list at `path`. `empty` holds EmptyState's props. */
export function PagedTable({ path, params, empty, ...tableProps }) {
  const { query, pager } = usePagedQuery(path, params);
  return (
    <>
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? <EmptyState {...empty} /> : <Table rows={items} {...tableProps} />
        }
      </QueryState>
      <Pager label={tableProps.label} {...pager} />
    </>
  );
}
