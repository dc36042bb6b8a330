import { useState } from 'react';
import LoadingState from '../LoadingState';
import { hasUsableData } from '../QueryState';
import Screen from '../Screen';

/**
 * Renders `children(record)` for an edit form once `query` has fresh data, and keeps that record,
 * so that a later refetch cannot reset the form. For a disabled query, the record is undefined.
 */
export default function RecordLoader({ title, query, children }) {
  const [record, setRecord] = useState();
  if (!query.isEnabled || record) return children(record);
  if (hasUsableData(query) && !query.isFetching) setRecord(query.data);
  return (
    <Screen title={title} query={query}>
      {() => <LoadingState />}
    </Screen>
  );
}
