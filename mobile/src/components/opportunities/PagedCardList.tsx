import type { ReactElement } from "react";
import type { Schemas } from "../../api/types";
import type { PagedCards } from "../../hooks/opportunities/useOpportunitySearch";
import { PagedList } from "../PagedList";
import { OpportunityCard } from "./OpportunityCard";

interface PagedCardListProps extends PagedCards {
  /** Shown whenever there is no card: the loading, error or empty state. */
  placeholder: ReactElement;
  header?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

function renderCard(card: Schemas["OpportunityCard"]): ReactElement {
  return <OpportunityCard opportunity={card} matchDetail="score" />;
}

export function PagedCardList({ fallbackCards, ...listProps }: PagedCardListProps): ReactElement {
  return (
    <PagedList
      {...listProps}
      fallbackItems={fallbackCards}
      renderItem={renderCard}
      emptyState={listProps.placeholder}
    />
  );
}
