import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { PagedList } from "../../components/PagedList";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { SearchField } from "../../components/SearchField";
import { StatusNotices } from "../../components/StatusNotices";
import { Button, ChipFilter, Screen, StateMessage, TabHeader } from "../../design-system";
import { usePrefetchCatalog } from "../../hooks/catalog/useCatalog";
import { useOfferList } from "../../hooks/offers/useOffers";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useRefetchOnFocus } from "../../hooks/useRefetchOnFocus";
import type { TabScreenProps } from "../../navigation/types";
import { OfferActionsSheet } from "./components/OfferActionsSheet";
import { OfferCard } from "./components/OfferCard";
import { UnsavedOfferNotices } from "./components/UnsavedOfferNotices";

const STATUS_FILTERS = ["open", "draft", "closed"] as const;

export function OffersScreen({ navigation }: TabScreenProps<"Offers">): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Schemas["OpportunityStatus"]>();
  const [searchText, setSearchText] = useState("");
  const [selectedOffer, setSelectedOffer] = useState<Schemas["ManagedOpportunitySummary"]>();
  const searchQuery = useDebouncedValue(searchText.trim());
  const query = useOfferList(status, searchQuery);
  useRefetchOnFocus(query);
  usePrefetchCatalog();
  // An empty or error state has its own primary button.
  const hasStateMessage = query.isLoadingError || query.data?.pages[0]?.items.length === 0;
  const statusOptions = [
    { value: undefined, label: t("common.all") },
    ...STATUS_FILTERS.map((value) => ({ value, label: t(`offers.filter.${value}`) })),
  ];

  function clearFilters(): void {
    setStatus(undefined);
    setSearchText("");
  }

  function openNewOffer(): void {
    // A filter could hide the new offer once it is saved.
    clearFilters();
    navigation.navigate("OfferForm");
  }

  const emptyState =
    status || searchQuery ? (
      <StateMessage
        shape="megaphone"
        icon="search"
        title={t("offers.noResult.title")}
        message={t("offers.noResult.message")}
        action={{ label: t("offers.noResult.action"), onPress: clearFilters }}
      />
    ) : (
      <StateMessage
        shape="megaphone"
        icon="add"
        title={t("offers.empty.title")}
        message={t("offers.empty.message")}
        action={{ label: t("offers.empty.action"), onPress: openNewOffer }}
      />
    );

  const listHeader = (
    <>
      <UnsavedOfferNotices />
      <SearchField
        label={t("offers.search")}
        placeholder={t("offers.searchPlaceholder")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipFilter
        label={t("offers.statusFilter")}
        options={statusOptions}
        value={status}
        onChange={setStatus}
      />
    </>
  );

  return (
    <Screen
      header={
        <>
          <StatusNotices updatedAt={query.dataUpdatedAt} />
          <TabHeader
            title={t("common.tabs.Offers")}
            trailing={
              <Button
                isCompact
                variant={hasStateMessage ? "secondary" : "primary"}
                icon="add"
                label={t("offers.add")}
                onPress={openNewOffer}
              />
            }
          />
        </>
      }
    >
      <PagedList
        query={query}
        header={listHeader}
        placeholder={<QueryPlaceholder query={query} shape="megaphone" />}
        emptyState={emptyState}
        renderItem={(offer) => (
          <OfferCard offer={offer} onOpenActions={() => setSelectedOffer(offer)} />
        )}
      />
      {selectedOffer && (
        <OfferActionsSheet offer={selectedOffer} onClose={() => setSelectedOffer(undefined)} />
      )}
    </Screen>
  );
}
