import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { PagedList } from "../../components/PagedList";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { AdvisorPicker } from "../../components/staff/AdvisorPicker";
import { AssignmentSheet } from "../../components/staff/AssignmentSheet";
import { StatusNotices } from "../../components/StatusNotices";
import {
  Card,
  Divider,
  IconButton,
  Screen,
  StateMessage,
  TabHeader,
  useIsLargeText,
} from "../../design-system";
import { useCurrentMinute } from "../../hooks/staff/useCurrentMinute";
import {
  useRefreshRequests,
  useRequestCounts,
  useUnassignedRequests,
} from "../../hooks/staff/useRequestLists";
import type { TabScreenProps } from "../../navigation/types";
import { UnassignedRequest } from "./components/UnassignedRequest";

/** The oldest request lists its advisors in place; the others open a sheet, so that no row moves. */
export function AssignmentScreen({ navigation }: TabScreenProps<"Assign">): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const now = useCurrentMinute();
  const query = useUnassignedRequests();
  const { data: counts } = useRequestCounts();
  const refreshRequests = useRefreshRequests();
  const [selectedId, setSelectedId] = useState<string>();
  const requests = query.data?.pages.flatMap((page) => page.items) ?? [];
  const selectedRequest = requests.find(({ id }) => id === selectedId);
  // Otherwise the sheet would reopen if the request returned to the list.
  if (selectedId && !selectedRequest) setSelectedId(undefined);
  const openTeam = (): void => navigation.navigate("StaffList");

  function openRequest(requestId: string): void {
    setSelectedId(undefined);
    navigation.navigate("RequestDetail", { requestId });
  }

  function renderRequest(request: Schemas["RequestSummary"], index: number): ReactElement {
    // Under large text, the button would be a screen away from the request that it assigns.
    if (index > 0 || isLargeText) {
      return (
        <UnassignedRequest
          variant="card"
          request={request}
          now={now}
          onPress={() => setSelectedId(request.id)}
        />
      );
    }
    return (
      <Card isHighlighted>
        <UnassignedRequest
          variant="excerpt"
          request={request}
          now={now}
          onPress={() => openRequest(request.id)}
        />
        <Divider />
        <AdvisorPicker
          // The list recycles rows; the key discards the selection made for the previous request.
          key={request.id}
          request={request}
          onAddAdvisor={() => navigation.navigate("StaffForm")}
        />
      </Card>
    );
  }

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
        renderItem={renderRequest}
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
      {selectedRequest && (
        <AssignmentSheet
          isVisible
          request={selectedRequest}
          title={t("staff.picker.title")}
          onClose={() => setSelectedId(undefined)}
        >
          <Card>
            <UnassignedRequest
              variant="excerpt"
              request={selectedRequest}
              now={now}
              onPress={() => openRequest(selectedRequest.id)}
            />
          </Card>
        </AssignmentSheet>
      )}
    </Screen>
  );
}
