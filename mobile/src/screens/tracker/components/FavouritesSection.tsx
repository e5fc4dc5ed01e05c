import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OpportunityCard } from "../../../components/opportunities/OpportunityCard";
import { QueryPlaceholder } from "../../../components/QueryPlaceholder";
import { StatusNotices } from "../../../components/StatusNotices";
import { WriteStatusBadge } from "../../../components/WriteStatusBadge";
import { List, Screen, StateMessage } from "../../../design-system";
import { useFavourites, type TrackedFavourite } from "../../../hooks/favourites/useFavourites";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import type { SectionProps } from "./sectionProps";

function renderFavourite({ opportunity, writeStatus }: TrackedFavourite): ReactElement {
  return (
    <OpportunityCard opportunity={opportunity} matchDetail="none">
      {writeStatus && <WriteStatusBadge status={writeStatus} />}
    </OpportunityCard>
  );
}

export function FavouritesSection({ children, emptyAction }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { favourites, query } = useFavourites();
  useRefetchOnFocus(query);
  const emptyState = (
    <StateMessage
      shape="bookmark"
      icon="heart"
      title={t("tracker.favourites.emptyTitle")}
      message={t("tracker.favourites.emptyMessage")}
      action={emptyAction}
    />
  );
  return (
    <Screen header={<StatusNotices updatedAt={query.dataUpdatedAt} />}>
      <List
        items={favourites}
        getKey={({ opportunity }) => opportunity.id}
        renderItem={renderFavourite}
        header={<>{children}</>}
        placeholder={query.data && emptyState}
        footer={query.data ? null : <QueryPlaceholder query={query} shape="bookmark" />}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
