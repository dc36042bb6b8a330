import { useIsOnline } from '../api/hooks';
import Button from './Button';
import Notice from './Notice';
import { hasUsableData } from './QueryState';

export function isShowingStaleData(query) {
  return Boolean(query?.error) && hasUsableData(query);
}

/** Reports a failed refetch above the cached data. The Offline banner covers the offline case. */
export default function StaleDataNotice({ query }) {
  const isOnline = useIsOnline();
  if (!isOnline || !isShowingStaleData(query)) return null;
  return (
    <Notice
      message="Could not refresh. This may be out of date."
      action={<Button variant="text" isCompact label="Try again" onPress={() => query.refetch()} />}
    />
  );
}
