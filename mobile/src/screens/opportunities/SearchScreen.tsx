import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ENUM_VALUES } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { OpportunityCard } from "../../components/opportunities/OpportunityCard";
import { TypeFilter } from "../../components/opportunities/TypeFilter";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { StatusNotices } from "../../components/StatusNotices";
import {
  List,
  Notice,
  Screen,
  SelectField,
  SkeletonCards,
  StackHeader,
  StateMessage,
  Text,
} from "../../design-system";
import { useOpportunitySearch } from "../../hooks/opportunities/useOpportunitySearch";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { ScreenProps } from "../../navigation/types";
import { SearchField } from "./components/SearchField";

function renderCard(card: Schemas["OpportunityCard"]): ReactElement {
  return <OpportunityCard opportunity={card} matchDetail="score" />;
}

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
        message={t("opportunities.search.loadMoreFailed")}
        action={{ label: t("common.retry"), onPress: loadNextPage }}
      />
    );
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
      <List
        // Remounting resets the scroll offset, so the results of a new text start at the top.
        key={searchText}
        items={cards}
        getKey={(card) => card.id}
        renderItem={renderCard}
        header={filters}
        footer={renderFooter()}
        placeholder={query.data || !isOnline ? emptyState : <QueryPlaceholder query={query} />}
        onRefresh={query.refetch}
        onEndReached={loadNextPage}
      />
    </Screen>
  );
}
