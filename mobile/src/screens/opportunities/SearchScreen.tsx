import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { PagedCardList } from "../../components/opportunities/PagedCardList";
import { TypeFilter } from "../../components/opportunities/TypeFilter";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { StatusNotices } from "../../components/StatusNotices";
import { Screen, SelectField, StackHeader, StateMessage, Text } from "../../design-system";
import { useOpportunitySearch } from "../../hooks/opportunities/useOpportunitySearch";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { ScreenProps } from "../../navigation/types";
import { SearchField } from "./components/SearchField";

export function SearchScreen({ route }: ScreenProps<"Search">): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState("");
  const [type, setType] = useState(route.params?.type);
  const [region, setRegion] = useState<Schemas["Region"] | null>(null);
  const searchText = useDebouncedValue(text.trim());
  const { query, cards } = useOpportunitySearch({
    query: searchText,
    type,
    region: region ?? undefined,
  });

  function clearFilters(): void {
    setText("");
    setType(undefined);
    setRegion(null);
  }

  const filters = (
    <>
      <TypeFilter value={type} onChange={setType} />
      <SelectField
        isLabelHidden
        label={t("opportunities.search.region")}
        placeholder={t("opportunities.search.allRegions")}
        options={[
          { value: null, label: t("opportunities.search.allRegions") },
          ...ENUM_VALUES.Region.map((value) => ({ value, label: t(`enums.region.${value}`) })),
        ]}
        value={region}
        onChange={setRegion}
      />
      {!isOnline && (
        <Text variant="caption" tone="secondary">
          {t("opportunities.search.savedOnly")}
        </Text>
      )}
    </>
  );
  const emptyState = (
    <StateMessage
      shape="cards"
      icon="search"
      title={t("opportunities.search.empty.title")}
      message={t("opportunities.search.empty.message")}
      action={{ label: t("opportunities.search.empty.action"), onPress: clearFilters }}
    />
  );

  return (
    <Screen
      header={
        <>
          <StatusNotices />
          <StackHeader>
            <SearchField value={text} onChangeText={setText} autoFocus={!route.params} />
          </StackHeader>
        </>
      }
    >
      <PagedCardList
        // Remounting resets the scroll offset, so the results of a new text start at the top.
        key={searchText}
        query={query}
        cards={cards}
        header={filters}
        placeholder={query.data || !isOnline ? emptyState : <QueryPlaceholder query={query} />}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
