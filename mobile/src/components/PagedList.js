import { FlatList, View } from 'react-native';
import styles from '../styles/components/listStyles';
import { layout } from '../styles/layout';
import { getPagingProps } from './getPagingProps';
import QueryState, { hasUsableData } from './QueryState';
import StaleDataNotice, { isShowingStaleData } from './StaleDataNotice';
import { useRefreshControl } from './useRefreshControl';

function GroupedItem({ isFirst, isLast, children }) {
  return (
    <View style={[styles.groupedItem, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/**
 * A virtualized list of `query.data.items` with paging, pull to refresh and every query state.
 * Rows form one white card unless `isGrouped` is false. Use it in `<Screen isScrollable={false}>`.
 */
export default function PagedList({
  query,
  renderItem,
  emptyState,
  header,
  isGrouped = true,
  getItemKey = (item) => item.id,
}) {
  const items = hasUsableData(query) ? query.data.items : [];

  function renderRow({ item, index }) {
    const row = renderItem(item, index, items);
    if (!isGrouped) return <View style={styles.separateItem}>{row}</View>;
    return (
      <GroupedItem isFirst={index === 0} isLast={index === items.length - 1}>
        {row}
      </GroupedItem>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderRow}
      tabIndex={0}
      initialNumToRender={14}
      refreshControl={useRefreshControl()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.listContent]}
      ListHeaderComponent={
        <View style={(header || isShowingStaleData(query)) && styles.listHeader}>
          <StaleDataNotice query={query} />
          {header}
        </View>
      }
      ListEmptyComponent={<QueryState query={query}>{() => emptyState}</QueryState>}
      {...getPagingProps(query, 'Show more')}
    />
  );
}
