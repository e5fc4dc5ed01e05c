import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../api/constants";
import type { Schemas } from "../../api/types";
import { PagedList } from "../../components/PagedList";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { StatusNotices } from "../../components/StatusNotices";
import { Screen, StateMessage, TabHeader } from "../../design-system";
import { usePendingDeletionCount } from "../../hooks/deletions/usePendingDeletionCount";
import { usePendingDeletions } from "../../hooks/deletions/usePendingDeletions";
import { useRefetchOnFocus } from "../../hooks/useRefetchOnFocus";
import { DeletionCard } from "./components/DeletionCard";
import { ErasureSheet } from "./components/ErasureSheet";

export function DeletionsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePendingDeletions();
  const count = usePendingDeletionCount();
  const [selectedDeletion, setSelectedDeletion] = useState<Schemas["PendingDeletion"] | null>(null);

  useRefetchOnFocus(query);

  const renderDeletion = useCallback(
    (deletion: Schemas["PendingDeletion"]) => (
      <DeletionCard deletion={deletion} onErase={() => setSelectedDeletion(deletion)} />
    ),
    [],
  );

  const emptyState = (
    <StateMessage
      shape="bin"
      icon="checkmark"
      title={t("deletions.list.emptyTitle")}
      message={t("deletions.list.emptyMessage", { dayCount: LIMITS.deletionDeadlineDays })}
      action={{ label: t("deletions.list.refresh"), onPress: () => void query.refetch() }}
    />
  );

  return (
    <Screen
      header={
        <>
          <TabHeader
            title={t("deletions.list.title")}
            subtitle={count > 0 ? t("deletions.list.subtitle", { count }) : undefined}
          />
          <StatusNotices updatedAt={query.dataUpdatedAt} />
        </>
      }
    >
      <PagedList
        query={query}
        placeholder={<QueryPlaceholder query={query} shape="bin" />}
        renderItem={renderDeletion}
        emptyState={emptyState}
      />
      {selectedDeletion && (
        <ErasureSheet deletion={selectedDeletion} onClose={() => setSelectedDeletion(null)} />
      )}
    </Screen>
  );
}
