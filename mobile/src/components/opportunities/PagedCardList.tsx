import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import type { Schemas } from "../../api/types";
import { PagedList } from "../PagedList";
import { OpportunityCard } from "./OpportunityCard";

type CardPagesQuery = UseInfiniteQueryResult<InfiniteData<Schemas["OpportunityCardPage"]>>;

interface PagedCardListProps {
  /** An infinite query over `searchOpportunities`. */
  query: UseInfiniteQueryResult;
  /** Shown while `query` has no data. */
  cards: Schemas["OpportunityCard"][];
  /** Shown whenever there is no card: the loading, error or empty state. */
  placeholder: ReactElement;
  header?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

function renderCard(card: Schemas["OpportunityCard"]): ReactElement {
  return <OpportunityCard opportunity={card} matchDetail="score" />;
}

export function PagedCardList({ query, cards, ...listProps }: PagedCardListProps): ReactElement {
  return (
    <PagedList
      {...listProps}
      query={query as CardPagesQuery}
      fallbackItems={cards}
      renderItem={renderCard}
      emptyState={listProps.placeholder}
    />
  );
}
