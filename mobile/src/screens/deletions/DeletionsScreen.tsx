import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { StatusNotices } from "../../components/StatusNotices";
import { List, Screen, StateMessage, TabHeader } from "../../design-system";
import { usePendingDeletions } from "../../hooks/deletions/usePendingDeletions";
import { DeletionCard } from "./components/DeletionCard";
import { ErasureSheet } from "./components/ErasureSheet";

export function DeletionsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePendingDeletions();
  const { data, refetch } = query;
  const [selectedDeletion, setSelectedDeletion] = useState<Schemas["PendingDeletion"] | null>(null);

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const renderDeletion = useCallback(
    (deletion: Schemas["PendingDeletion"]) => (
      <DeletionCard deletion={deletion} onErase={() => setSelectedDeletion(deletion)} />
    ),
    [],
  );

  const emptyState = (
    <StateMessage
      shape="tray"
      icon="trash"
      title={t("deletions.list.emptyTitle")}
      message={t("deletions.list.emptyMessage", { dayCount: LIMITS.deletionDeadlineDays })}
      action={{ label: t("deletions.list.refresh"), onPress: () => void refetch() }}
    />
  );

  return (
    <Screen
      header={
        <>
          <TabHeader
            title={t("deletions.list.title")}
            subtitle={
              data?.totalCount
                ? t("deletions.list.subtitle", { count: data.totalCount })
                : undefined
            }
          />
          <StatusNotices updatedAt={query.dataUpdatedAt} />
        </>
      }
    >
      <List
        items={data?.items ?? []}
        getKey={(deletion) => deletion.userId}
        renderItem={renderDeletion}
        placeholder={data ? emptyState : <QueryPlaceholder query={query} />}
        onRefresh={refetch}
        onEndReached={
          query.hasNextPage ? () => void query.fetchNextPage({ cancelRefetch: false }) : undefined
        }
      />
      {selectedDeletion && (
        <ErasureSheet deletion={selectedDeletion} onClose={() => setSelectedDeletion(null)} />
      )}
    </Screen>
  );
}
