import styles from '../styles/components/listStyles';
import Button from './Button';

/** The FlatList props that load the next page of `query`, on scrolling or from a button. */
export function getPagingProps(query, buttonLabel) {
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return {
    // After a failure only the button retries, because the list is still scrolled to its end.
    onEndReached: query.isError ? undefined : loadNextPage,
    ListFooterComponent: query.hasNextPage ? (
      <Button
        variant="text"
        label={buttonLabel}
        requiresNetwork
        isLoading={query.isFetchingNextPage}
        onPress={loadNextPage}
        style={styles.listFooter}
      />
    ) : null,
  };
}
