import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useMemo, type ReactElement } from "react";
import { List, SkeletonCards } from "../design-system";
import { useIsOnline } from "../hooks/useIsOnline";
import { RetryNotice } from "./RetryNotice";

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  /** Shown while `query` has no data, such as cached items offline. */
  fallbackItems?: Item[];
  /** Shown while `query` has no data and `fallbackItems` is empty. */
  placeholder: ReactElement;
  /** Shown after the last page. */
  footer?: ReactElement | null;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** A `List` of an infinite query, with paging, pull to refresh, and a retry for a failed page. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  fallbackItems,
  placeholder,
  footer = null,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  const items = useMemo(() => {
    // An item that changed position between two page requests can be in both pages.
    const allItems = query.data?.pages.flatMap((page) => page.items) ?? fallbackItems ?? [];
    return [...new Map(allItems.map((item) => [item.id, item])).values()];
  }, [query.data, fallbackItems]);

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage) return;
    // A query runs one fetch at a time, and the list reports its end only once.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderHeader(): ReactElement | null {
    const hasRefreshFailed = query.isRefetchError && !query.isFetching && isOnline;
    if (!header && !hasRefreshFailed) return null;
    return (
      <>
        {header}
        {hasRefreshFailed && <RetryNotice error={query.error} onRetry={query.refetch} />}
      </>
    );
  }

  function renderFooter(): ReactElement | null {
    if (!query.data) return null;
    if (query.isFetchNextPageError && !query.isFetching)
      return <RetryNotice error={query.error} onRetry={loadNextPage} />;
    return query.hasNextPage ? <SkeletonCards count={1} /> : footer;
  }

  return (
    <List
      items={items}
      getKey={(item) => item.id}
      renderItem={renderItem}
      header={renderHeader()}
      footer={renderFooter()}
      placeholder={query.data ? emptyState : placeholder}
      onRefresh={onRefresh}
      onEndReached={() => void loadNextPage()}
    />
  );
}
