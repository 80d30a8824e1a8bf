import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { hasUsableData, QueryFallback } from './QueryView';
import { useRefreshControl } from './Scroll';

const NO_ITEMS = [];

function getItemId(item) {
  return String(item.id);
}

/**
 * The scrolling body of a Page for a `{ items }` query, with its loading, failed, offline and `empty`
 * states. A paged query loads more at the end. `header` and `footer` scroll with the rows.
 * @param {{ query: object, renderItem: (item: object) => React.ReactNode, items?: object[] }} props
 *   `items` replaces `query.data.items` when the screen filters or groups them.
 */
export function QueryList({
  query,
  items,
  renderItem,
  getKey = getItemId,
  empty,
  header,
  footer,
  ...props
}) {
  const hasData = hasUsableData(query);
  return (
    <FlashList
      data={hasData ? (items ?? query.data.items) : NO_ITEMS}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer}
      ListEmptyComponent={hasData ? empty : <QueryFallback query={query} />}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      refreshControl={useRefreshControl()}
      // A row added at the top must appear, not push the viewport down.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      tabIndex={0}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.gutter },
  header: { gap: SPACE.lg, paddingBottom: SPACE.lg },
  item: { paddingBottom: SPACE.md },
});
