import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../components/PagedList";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { StatusNotices } from "../../components/StatusNotices";
import { Notice, Screen, StateMessage } from "../../design-system";
import { useCurrentMinute } from "../../hooks/staff/useCurrentMinute";
import {
  useInbox,
  useRefreshRequests,
  useRequestCounts,
  type InboxFilters,
} from "../../hooks/staff/useRequestLists";
import { useCurrentUser } from "../../hooks/user/useCurrentUser";
import { InboxCard } from "./components/InboxCard";
import { InboxHeader } from "./components/InboxHeader";

const DEFAULT_FILTERS: InboxFilters = { state: "open" };

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useCurrentMinute();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const query = useInbox(filters);
  const { data: counts } = useRequestCounts();
  const refreshRequests = useRefreshRequests();
  const isCoordinator = user.role === "coordinator";
  const isFiltered = filters.state !== DEFAULT_FILTERS.state || filters.theme !== undefined;
  const unassignedCount = counts?.unassignedCount ?? 0;

  const emptyState = isFiltered ? (
    <StateMessage
      shape="tray"
      icon="funnel"
      title={t("staff.inbox.noResult.title")}
      message={t("staff.inbox.noResult.message")}
      action={{
        label: t("staff.inbox.noResult.action"),
        onPress: () => setFilters(DEFAULT_FILTERS),
      }}
    />
  ) : (
    <StateMessage
      shape="tray"
      icon="checkmark-done"
      title={t("staff.inbox.empty.title")}
      message={t(
        isCoordinator ? "staff.inbox.empty.coordinatorMessage" : "staff.inbox.empty.advisorMessage",
      )}
      action={{
        label: t("staff.inbox.empty.action"),
        onPress: () => setFilters({ state: "resolved" }),
      }}
    />
  );

  return (
    <Screen
      header={
        <>
          <InboxHeader isCoordinator={isCoordinator} filters={filters} onChange={setFilters} />
          <StatusNotices updatedAt={query.dataUpdatedAt} />
        </>
      }
    >
      <PagedList
        // A new key resets the scroll position.
        key={`${filters.state}:${filters.theme}`}
        query={query}
        renderItem={(request) => (
          <InboxCard request={request} isAdvisorShown={isCoordinator} now={now} />
        )}
        emptyState={emptyState}
        placeholder={<QueryPlaceholder query={query} shape="tray" />}
        footer={
          !isCoordinator && !isFiltered && unassignedCount > 0 ? (
            <Notice
              icon="hourglass-outline"
              tone="info"
              message={t("staff.inbox.unassigned", { count: unassignedCount })}
            />
          ) : null
        }
        onRefresh={refreshRequests}
      />
    </Screen>
  );
}
