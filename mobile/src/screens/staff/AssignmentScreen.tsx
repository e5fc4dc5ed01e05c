import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../components/PagedList";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { StatusNotices } from "../../components/StatusNotices";
import { IconButton, Screen, StateMessage, TabHeader } from "../../design-system";
import { useCurrentMinute } from "../../hooks/staff/useCurrentMinute";
import {
  useRefreshRequests,
  useRequestCounts,
  useUnassignedRequests,
} from "../../hooks/staff/useRequestLists";
import type { TabScreenProps } from "../../navigation/types";
import { AssignmentCard } from "./components/AssignmentCard";

export function AssignmentScreen({ navigation }: TabScreenProps<"Assign">): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const query = useUnassignedRequests();
  const { data: counts } = useRequestCounts();
  const refreshRequests = useRefreshRequests();
  const [selectedId, setSelectedId] = useState<string>();
  const requests = query.data?.pages.flatMap((page) => page.items) ?? [];
  const expandedRequest = requests.find(({ id }) => id === selectedId) ?? requests[0];
  const openTeam = (): void => navigation.navigate("StaffList");

  return (
    <Screen
      header={
        <>
          <TabHeader
            title={t("staff.assignment.title")}
            subtitle={
              counts?.unassignedCount
                ? t("staff.assignment.subtitle", { count: counts.unassignedCount })
                : t("staff.assignment.order")
            }
            trailing={
              <IconButton
                icon="person-add-outline"
                label={t("staff.assignment.openTeam")}
                onPress={openTeam}
              />
            }
          />
          <StatusNotices updatedAt={query.dataUpdatedAt} />
        </>
      }
    >
      <PagedList
        query={query}
        placeholder={<QueryPlaceholder query={query} shape="signpost" />}
        renderItem={(request) => (
          <AssignmentCard
            request={request}
            now={now}
            isExpanded={request.id === expandedRequest?.id}
            onExpand={() => setSelectedId(request.id)}
          />
        )}
        emptyState={
          <StateMessage
            shape="signpost"
            icon="checkmark"
            title={t("staff.assignment.emptyTitle")}
            message={t("staff.assignment.emptyMessage")}
            action={{ label: t("staff.assignment.emptyAction"), onPress: openTeam }}
          />
        }
        onRefresh={refreshRequests}
      />
    </Screen>
  );
}
