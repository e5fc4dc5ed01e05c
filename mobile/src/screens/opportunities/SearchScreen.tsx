import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { PagedCardList } from "../../components/opportunities/PagedCardList";
import { TypeFilter } from "../../components/opportunities/TypeFilter";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SearchField } from "../../components/SearchField";
import { Screen, SelectField, StateMessage, Text } from "../../design-system";
import { useRegionOptions } from "../../hooks/geocoding/useRegionOptions";
import { useOpportunitySearch } from "../../hooks/opportunities/useOpportunitySearch";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { ScreenProps } from "../../navigation/types";

export function SearchScreen({ route }: ScreenProps<"Search">): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const regionOptions = useRegionOptions();
  const [text, setText] = useState("");
  const [type, setType] = useState(route.params?.type);
  const [region, setRegion] = useState<Schemas["Region"] | null>(null);
  const searchText = useDebouncedValue(text.trim());
  const { query, fallbackCards } = useOpportunitySearch({
    query: searchText,
    type,
    region: region ?? undefined,
  });
  const hasFilters = searchText !== "" || type !== undefined || region !== null;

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
        options={[{ value: null, label: t("opportunities.search.allRegions") }, ...regionOptions]}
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
      shape="magnifier"
      icon="search"
      title={t("opportunities.search.empty.title")}
      message={t(`opportunities.${hasFilters ? "search" : "home"}.empty.message`)}
      action={
        hasFilters
          ? { label: t("opportunities.search.empty.action"), onPress: clearFilters }
          : { label: t("opportunities.home.empty.action"), onPress: () => void query.refetch() }
      }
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
          query.data || !isOnline ? (
            emptyState
          ) : (
            <QueryPlaceholder query={query} shape="magnifier" />
          )
        }
      />
    </Screen>
  );
}
