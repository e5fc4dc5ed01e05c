import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { PagedCardList } from "../../components/opportunities/PagedCardList";
import { RegionFilter } from "../../components/opportunities/RegionFilter";
import { TypeFilter } from "../../components/opportunities/TypeFilter";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SearchField } from "../../components/SearchField";
import { Row, Screen, StateMessage, Text } from "../../design-system";
import { useOpportunitySearch } from "../../hooks/opportunities/useOpportunitySearch";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { ScreenProps } from "../../navigation/types";

export function SearchScreen({ route }: ScreenProps<"Search">): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState("");
  const [type, setType] = useState(route.params?.type);
  const [region, setRegion] = useState<Schemas["Region"]>();
  const searchText = useDebouncedValue(text.trim());
  const { query, fallbackCards } = useOpportunitySearch({
    query: searchText,
    type,
    region,
  });
  const hasTypeOrRegion = type !== undefined || region !== undefined;
  const hasFilters = searchText !== "" || hasTypeOrRegion;

  function clearTypeAndRegion(): void {
    setType(undefined);
    setRegion(undefined);
  }

  function renderEmptyState(): ReactElement {
    const states = {
      "search.emptyFilter": { icon: "funnel", onPress: clearTypeAndRegion },
      "search.emptyText": { icon: "search", onPress: () => setText("") },
      "home.empty": { icon: "time", onPress: () => void query.refetch() },
    } as const;
    const unfilteredKey = searchText === "" ? "home.empty" : "search.emptyText";
    const key = hasTypeOrRegion ? "search.emptyFilter" : unfilteredKey;
    return (
      <StateMessage
        shape="magnifier"
        icon={states[key].icon}
        title={t(`opportunities.${key}.title`)}
        message={t(`opportunities.${key}.message`)}
        action={{ label: t(`opportunities.${key}.action`), onPress: states[key].onPress }}
      />
    );
  }

  const filters = (
    <>
      <TypeFilter value={type} onChange={setType} />
      <Row>
        <RegionFilter value={region} onChange={setRegion} />
      </Row>
      {!isOnline && !query.data && (
        <Text variant="caption" tone="secondary">
          {t("opportunities.search.cachedOnly")}
        </Text>
      )}
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader>
          <SearchField
            label={t("opportunities.search.label")}
            placeholder={t("opportunities.search.placeholder")}
            value={text}
            onChangeText={setText}
            autoFocus={!route.params}
          />
        </ScreenHeader>
      }
    >
      <PagedCardList
        // Remounting resets the scroll offset, so the results of a new text start at the top.
        key={searchText}
        query={query}
        fallbackCards={fallbackCards}
        header={filters}
        placeholder={
          // Offline, other filters may still match cached cards.
          query.data || (!isOnline && hasFilters) ? (
            renderEmptyState()
          ) : (
            <QueryPlaceholder query={query} shape="magnifier" />
          )
        }
      />
    </Screen>
  );
}
