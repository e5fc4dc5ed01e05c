import { useIsFocused } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../api/constants";
import { getErrorCode } from "../../api/errors";
import type { Schemas } from "../../api/types";
import { OpportunityCard } from "../../components/opportunities/OpportunityCard";
import { TypeFilter } from "../../components/opportunities/TypeFilter";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { StatusNotices } from "../../components/StatusNotices";
import { Button, List, Screen, SectionTitle, showToast, StateMessage } from "../../design-system";
import { useRecommendations } from "../../hooks/opportunities/useRecommendations";
import { useCurrentUser } from "../../hooks/user/useCurrentUser";
import type { TabScreenProps } from "../../navigation/types";
import { HomeHeader } from "./components/HomeHeader";
import { ProfilePrompt } from "./components/ProfilePrompt";

/** The server returns at most this many recommendations. */
const MAX_CARD_COUNT = 20;

export function HomeScreen({ navigation }: TabScreenProps<"Home">): ReactElement {
  const { t } = useTranslation();
  const [type, setType] = useState<Schemas["OpportunityType"]>();
  const { query, cards, isPersonalised, updatedAt } = useRecommendations(type, useIsFocused());
  const hasScores = useCurrentUser().personalisationEnabled && isPersonalised === true;

  const renderCard = useCallback(
    (card: Schemas["OpportunityCard"], index: number) => (
      <OpportunityCard
        opportunity={card}
        isHighlighted={
          hasScores && index === 0 && (card.match?.score ?? 0) >= LIMITS.strongMatchScore
        }
      />
    ),
    [hasScores],
  );

  async function refreshCards(): Promise<void> {
    const { error, isRefetchError } = await query.refetch();
    if (isRefetchError) showToast({ kind: "error", message: t(`errors.${getErrorCode(error)}`) });
  }

  function browseOpportunities(): void {
    // A shorter list already holds every opportunity of `type`.
    navigation.navigate("Search", { type: cards.length < MAX_CARD_COUNT ? undefined : type });
  }

  const emptyKey = type ? "emptyType" : "empty";
  const emptyState = (
    <StateMessage
      shape="compass"
      icon={type ? "funnel" : "time"}
      title={t(`opportunities.home.${emptyKey}.title`)}
      message={t(`opportunities.home.${emptyKey}.message`)}
      action={{
        label: t(`opportunities.home.${emptyKey}.action`),
        onPress: () => (type ? setType(undefined) : void refreshCards()),
      }}
    />
  );

  return (
    <Screen header={<StatusNotices updatedAt={updatedAt} />}>
      <List
        items={cards}
        getKey={(card) => card.id}
        renderItem={renderCard}
        onRefresh={refreshCards}
        header={
          <>
            <HomeHeader hasScores={hasScores} />
            <ProfilePrompt isPersonalised={isPersonalised} listUpdatedAt={updatedAt} />
            {isPersonalised === false && <SectionTitle title={t("opportunities.home.newest")} />}
            <TypeFilter value={type} onChange={setType} />
          </>
        }
        placeholder={query.data ? emptyState : <QueryPlaceholder query={query} shape="compass" />}
        footer={
          cards.length > 0 ? (
            <Button
              isCompact
              variant="secondary"
              label={t("opportunities.home.browseAll")}
              onPress={browseOpportunities}
            />
          ) : null
        }
      />
    </Screen>
  );
}
