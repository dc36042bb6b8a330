import { useIsOnline } from '../api/hooks';
import Button from './Button';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

/** Cached data stays usable after a failed refetch, unless the server refused the request. */
export function hasUsableData(query) {
  return query.data !== undefined && (!query.error || query.error.isRetryable);
}

/** Renders `children(query.data)`, or the query's loading, offline or error state. */
export default function QueryState({ query, children }) {
  const isOnline = useIsOnline();
  if (hasUsableData(query)) return children(query.data);

  if (query.error?.status === 404 || query.error?.status === 403) {
    return (
      <EmptyState icon="eye-off-outline" title="Not available" message={query.error.message} />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="No connection"
        message="This is not on your device yet. It will load when you are back online."
      />
    );
  }
  if (!query.error) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Could not load this"
      message={query.error.message}
      action={<Button label="Try again" onPress={() => query.refetch()} />}
    />
  );
}
