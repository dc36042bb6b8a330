import { Button } from './Button';
import { Notice } from './Notice';

export function LoadingState() {
  return (
    <div className="loading-state" role="status" aria-label="Loading">
      <span className="spinner" />
    </div>
  );
}

/** Renders `children(data)`. Loaded data stays on the page when a later refetch fails. */
export function QueryState({ query, children }) {
  if (query.isPending) return <LoadingState />;
  const retryButton = query.error?.isRetryable && (
    <Button variant="text-danger" isBusy={query.isFetching} onClick={() => query.refetch()}>
      Try again
    </Button>
  );
  return (
    <>
      {query.error && (
        <Notice tone="danger" action={retryButton}>
          {query.error.message}
        </Notice>
      )}
      {query.data !== undefined && children(query.data)}
    </>
  );
}
