import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { OpportunityCard } from "../../../components/opportunities/OpportunityCard";
import { PagedCardList } from "../../../components/opportunities/PagedCardList";
import { QueryPlaceholder } from "../../../components/QueryPlaceholder";
import { IconLabel, List, Row, StateMessage, Text } from "../../../design-system";
import type { Coordinates } from "../../../domain/geometry";
import type { MapFilters } from "../../../hooks/map/useMarkers";
import { useNearbyCards, type NearbyCard } from "../../../hooks/map/useNearbyCards";
import type { NearMe } from "../../../hooks/map/useNearMe";
import { useOpportunitySearch } from "../../../hooks/opportunities/useOpportunitySearch";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { NearMeButton } from "./NearMeButton";
import { NearMeNotice } from "./NearMeNotice";

/** Android's coarse location is no more precise than this. */
const MIN_DISTANCE_KM = 2;

interface ListActions {
  /** Undefined when no filter is set. */
  onClearFilters: (() => void) | undefined;
  /** Called on a pull to refresh, beside the reload of the cards. */
  onRefresh: () => Promise<unknown>;
}

function ListPlaceholder({
  query,
  onClearFilters,
}: Pick<ListActions, "onClearFilters"> & {
  query: UseQueryResult | UseInfiniteQueryResult;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // Offline, other filters may still match cached cards.
  if (!query.data && (isOnline || !onClearFilters))
    return <QueryPlaceholder query={query} shape="map" />;
  const state = onClearFilters ? "noResult" : "empty";
  return (
    <StateMessage
      shape="map"
      icon={onClearFilters ? "funnel" : "time"}
      title={t(`map.${state}.title`)}
      message={t(`map.${state}.message`)}
      action={{
        label: t(`map.${state}.action`),
        onPress: onClearFilters ?? (() => void query.refetch()),
      }}
    />
  );
}

function RankedList({
  filters,
  header,
  onClearFilters,
  onRefresh,
}: ListActions & { filters: MapFilters; header: ReactElement }): ReactElement {
  const { query, fallbackCards } = useOpportunitySearch({ ...filters, query: "" });
  return (
    <PagedCardList
      query={query}
      fallbackCards={fallbackCards}
      header={header}
      placeholder={<ListPlaceholder query={query} onClearFilters={onClearFilters} />}
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
    />
  );
}

function NearbyCardRow({ card }: { card: NearbyCard }): ReactElement {
  const { t } = useTranslation();
  const label =
    card.distanceKm < MIN_DISTANCE_KM
      ? t("map.nearMe.shortDistance", { distance: MIN_DISTANCE_KM })
      : t("map.nearMe.distance", { distance: Math.round(card.distanceKm) });
  return <OpportunityCard opportunity={card} matchDetail="score" distanceLabel={label} />;
}

interface NearbyListProps extends ListActions {
  pins: Schemas["OpportunityMarker"][];
  position: Coordinates;
  header: ReactElement;
}

function NearbyList({
  pins,
  position,
  header,
  onClearFilters,
  onRefresh,
}: NearbyListProps): ReactElement {
  const { query, cards } = useNearbyCards(pins, position);
  return (
    <List
      items={cards}
      getKey={(card) => card.id}
      renderItem={(card) => <NearbyCardRow card={card} />}
      header={header}
      placeholder={<ListPlaceholder query={query} onClearFilters={onClearFilters} />}
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
    />
  );
}

interface OpportunityListProps extends ListActions {
  filters: MapFilters;
  pins: Schemas["OpportunityMarker"][];
  nearMe: NearMe;
  notice: ReactElement;
}

export function OpportunityList({
  filters,
  pins,
  nearMe,
  notice,
  ...actions
}: OpportunityListProps): ReactElement {
  const { t } = useTranslation();
  const defaultTitleKey = useIsOnline() ? "map.list.all" : "map.list.cached";
  const position = nearMe.state.status === "found" ? nearMe.state.position : null;
  const header = (
    <>
      {notice}
      <Row wrap gap="sm" justify="space-between">
        <Text variant="heading" role="heading">
          {t(position ? "map.list.nearestFirst" : defaultTitleKey)}
        </Text>
        {pins.length > 0 && <NearMeButton nearMe={nearMe} />}
      </Row>
      {position && <IconLabel icon="lock-closed-outline" label={t("map.nearMe.privacy")} />}
      <NearMeNotice nearMe={nearMe} />
    </>
  );
  return position ? (
    <NearbyList {...actions} pins={pins} position={position} header={header} />
  ) : (
    <RankedList {...actions} filters={filters} header={header} />
  );
}
