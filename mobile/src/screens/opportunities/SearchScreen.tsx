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
  const hasFilters = searchText !== "" || type !== undefined || region !== undefined;

  function clearFilters(): void {
    setText("");
    setType(undefined);
    setRegion(undefined);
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
  const emptyKey = hasFilters ? "search" : "home";
  const emptyState = (
    <StateMessage
      shape="magnifier"
      icon={hasFilters ? "search" : "time"}
      title={t(`opportunities.${emptyKey}.empty.title`)}
      message={t(`opportunities.${emptyKey}.empty.message`)}
      action={{
        label: t(`opportunities.${emptyKey}.empty.action`),
        onPress: hasFilters ? clearFilters : () => void query.refetch(),
      }}
    />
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
            emptyState
          ) : (
            <QueryPlaceholder query={query} shape="magnifier" />
          )
        }
      />
    </Screen>
  );
}
