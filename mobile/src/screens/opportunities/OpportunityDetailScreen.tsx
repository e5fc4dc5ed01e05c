import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ApplyAction } from "../../components/applications/ApplyAction";
import { FavouriteButton } from "../../components/favourites/FavouriteButton";
import { OpportunityHero } from "../../components/opportunities/OpportunityHero";
import { OpportunitySections } from "../../components/opportunities/OpportunitySections";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { ScreenHeader } from "../../components/ScreenHeader";
import {
  getTint,
  IconButton,
  Row,
  ScrollScreen,
  showToast,
  StackHeader,
  StateMessage,
} from "../../design-system";
import { isOpportunityClosed } from "../../domain/deadline";
import { getSharedSkills } from "../../domain/sharedSkills";
import { useMapAvailability } from "../../hooks/map/useMapAvailability";
import { useOpportunityDetail } from "../../hooks/opportunities/useOpportunityDetail";
import { useCurrentUser } from "../../hooks/user/useCurrentUser";
import type { ScreenProps } from "../../navigation/types";
import { DetailSkeleton } from "./components/DetailSkeleton";
import { MatchBreakdown } from "./components/MatchBreakdown";
import { MissingSkills } from "./components/MissingSkills";
import { ShareButton } from "./components/ShareButton";

const BACKDROP_COLORS = [getTint("info", 0.26), getTint("info", 0)] as const;

export function OpportunityDetailScreen({
  navigation,
  route,
}: ScreenProps<"OpportunityDetail">): ReactElement {
  const { t } = useTranslation();
  const { opportunityId } = route.params;
  const { query, card, isUnavailable } = useOpportunityDetail(opportunityId);
  const { personalisationEnabled } = useCurrentUser();
  const { status: mapStatus } = useMapAvailability();
  const [hasOpenedContact, setHasOpenedContact] = useState(false);

  if (isUnavailable) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <StateMessage
          shape="briefcase"
          icon="lock-closed"
          title={t("opportunities.detail.unavailable.title")}
          message={t("opportunities.detail.unavailable.message")}
          action={{
            label: t("opportunities.detail.unavailable.action"),
            onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
          }}
        />
      </ScrollScreen>
    );
  }

  const detail = query.data;
  const isOpen = card !== undefined && !isOpportunityClosed(card);
  const match = isOpen && personalisationEnabled ? card.match : null;

  function showOnMap(): void {
    if (mapStatus === "offline") showToast({ kind: "info", message: t("map.unavailable.offline") });
    else
      navigation.popTo("Tabs", { screen: "Map", params: { focusedOpportunityId: opportunityId } });
  }

  const header = (
    <ScreenHeader
      updatedAt={query.dataUpdatedAt}
      trailing={
        <Row gap="sm">
          {detail && <ShareButton detail={detail} />}
          {card && <FavouriteButton opportunity={card} variant="circle" />}
        </Row>
      }
    />
  );
  const footer = card && (
    <Row gap="sm" align="flex-end">
      {/* The map has pins for open opportunities only. */}
      {isOpen && mapStatus !== "unsupported" && (
        <IconButton
          variant="square"
          icon="map-outline"
          label={t("opportunities.detail.showOnMap")}
          onPress={showOnMap}
        />
      )}
      <ApplyAction opportunity={card} hasOpenedContact={hasOpenedContact} />
    </Row>
  );

  return (
    <ScrollScreen
      backdrop={<LinearGradient colors={BACKDROP_COLORS} style={styles.backdrop} />}
      header={header}
      footer={footer}
      onRefresh={query.refetch}
    >
      {card && <OpportunityHero opportunity={card} />}
      {card && match && <MatchBreakdown type={card.type} match={match} detail={detail} />}
      {detail ? (
        <OpportunitySections
          opportunity={detail}
          sharedSkills={getSharedSkills(detail)}
          skillActions={match && <MissingSkills detail={detail} />}
          onOpenContact={() => setHasOpenedContact(true)}
        />
      ) : (
        <QueryPlaceholder
          query={query}
          shape="briefcase"
          skeleton={<DetailSkeleton includesHero={!card} />}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, left: 0, right: 0, height: 220 },
});
