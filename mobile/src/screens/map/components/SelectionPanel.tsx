import { useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, ScrollView, StyleSheet, View } from "react-native";
import { RetryNotice } from "../../../components/RetryNotice";
import { OpportunityCard } from "../../../components/opportunities/OpportunityCard";
import { PagedCardList } from "../../../components/opportunities/PagedCardList";
import {
  colors,
  IconButton,
  Notice,
  radii,
  SectionTitle,
  SkeletonCards,
  spacing,
} from "../../../design-system";
import { useCardsByIds } from "../../../hooks/map/useCardsByIds";

/** Leaves the selected marker visible above the panel. */
const MAX_PANEL_HEIGHT = "72%";

interface SelectionPanelProps {
  ids: string[];
  onClose: () => void;
}

/** The card of one pin, or the list of the opportunities that share a location. */
export function SelectionPanel({ ids, onClose }: SelectionPanelProps): ReactElement {
  const { t } = useTranslation();
  const { query, fallbackCards } = useCardsByIds(ids);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  function renderPlaceholder(): ReactElement {
    if (query.isFetching) return <SkeletonCards count={1} />;
    if (!query.isError)
      return <Notice isAlert icon="lock-closed-outline" tone="info" message={t("map.notOnMap")} />;
    return <RetryNotice error={query.error} onRetry={query.refetch} />;
  }

  if (ids.length === 1) {
    const [card] = query.data?.pages[0]?.items ?? fallbackCards;
    const hasNotice = !card && !query.isFetching;
    return (
      <>
        <View style={styles.closeButton}>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        {/* A card with large text or a long title can exceed the panel. */}
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.panel, hasNotice && styles.noticePanel]}
        >
          {card ? <OpportunityCard opportunity={card} matchDetail="score" /> : renderPlaceholder()}
        </ScrollView>
      </>
    );
  }
  return (
    <View style={[styles.panel, styles.listPanel]}>
      <View style={styles.listHeader}>
        <SectionTitle
          title={t("map.selectionTitle", { count: ids.length })}
          trailing={
            <IconButton variant="plain" icon="close" label={t("common.close")} onPress={onClose} />
          }
        />
      </View>
      <PagedCardList
        query={query}
        fallbackCards={fallbackCards}
        placeholder={renderPlaceholder()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  closeButton: { alignSelf: "flex-end", borderRadius: radii.full, backgroundColor: colors.sheet },
  panel: {
    flexGrow: 0,
    maxHeight: MAX_PANEL_HEIGHT,
    borderRadius: radii.card,
    backgroundColor: colors.sheet,
  },
  noticePanel: { borderRadius: radii.input },
  listPanel: {
    height: MAX_PANEL_HEIGHT,
    // Offsets part of the list's own padding.
    marginHorizontal: -spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    overflow: "hidden",
  },
  listHeader: {
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
