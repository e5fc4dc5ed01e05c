import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { OpportunityCard } from "../../../components/opportunities/OpportunityCard";
import { List, Notice, SkeletonCards } from "../../../design-system";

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
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) return <SkeletonCards count={1} />;
    if (!query.isFetchNextPageError) return null;
    return (
      <Notice
        isAlert
        icon="alert-circle-outline"
        tone="danger"
        message={t("common.loadFailed")}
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
