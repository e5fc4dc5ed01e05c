import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { List, Notice, SkeletonCards } from "../../design-system";
import { OpportunityCard } from "./OpportunityCard";

interface PagedCardListProps {
  query: UseInfiniteQueryResult;
  cards: Schemas["OpportunityCard"][];
  placeholder: ReactElement;
  header?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

function renderCard(card: Schemas["OpportunityCard"]): ReactElement {
  return <OpportunityCard opportunity={card} matchDetail="score" />;
}

export function PagedCardList({ query, cards, ...listProps }: PagedCardListProps): ReactElement {
  const { t } = useTranslation();

  function loadNextPage(): void {
    // Cancels a refetch in progress, because the list reports its end only once.
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) return <SkeletonCards count={1} />;
    if (!query.isFetchNextPageError) return null;
    return (
      <Notice
        isAlert
        icon="alert-circle-outline"
        tone="danger"
        message={t("opportunities.search.loadMoreFailed")}
        action={{ label: t("common.retry"), onPress: loadNextPage }}
      />
    );
  }

  return (
    <List
      {...listProps}
      items={cards}
      getKey={(card) => card.id}
      renderItem={renderCard}
      footer={renderFooter()}
      onEndReached={loadNextPage}
    />
  );
}
