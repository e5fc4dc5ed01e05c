import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../tokens";
import { usePullToRefresh } from "../usePullToRefresh";
import { FadeInView } from "./FadeInView";

interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows re-render when this function's identity changes. */
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Shown when `items` is empty: a skeleton, an error or an empty state. */
  placeholder?: ReactElement | null;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** A virtualised list of cards, with the screen's padding. Put it in a `Screen`. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  placeholder,
  onRefresh,
  onEndReached,
}: ListProps<Item>): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <View style={styles.row}>
        <FadeInView index={index}>{renderItem(item, index)}</FadeInView>
      </View>
    ),
    [renderItem],
  );
  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
      ListFooterComponent={footer}
      ListEmptyComponent={placeholder}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      // FlashList's default would scroll a row inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { gap: spacing.md, paddingBottom: spacing.md },
});
