import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../../components/QueryPlaceholder";
import { StatusNotices } from "../../../components/StatusNotices";
import { Button, List, Screen, StateMessage } from "../../../design-system";
import { sortApplications } from "../../../hooks/applications/applicationSchedule";
import type { TrackedApplication } from "../../../hooks/applications/trackedApplication";
import { useApplications } from "../../../hooks/applications/useApplications";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { ApplicationCard } from "./ApplicationCard";
import type { SectionProps } from "./sectionProps";
import { StatusFilter } from "./StatusFilter";
import { filterByStatusGroup, type StatusGroup } from "./statusGroups";

function renderApplication(application: TrackedApplication, index: number): ReactElement {
  return <ApplicationCard application={application} isFirst={index === 0} />;
}

export function ApplicationsSection({ children, emptyAction }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { applications, query } = useApplications();
  useRefetchOnFocus(query);
  const [group, setGroup] = useState<StatusGroup | null>(null);
  const visibleApplications = useMemo(
    () => sortApplications(group ? filterByStatusGroup(applications, group) : applications),
    [applications, group],
  );
  const showAllAction = { label: t("tracker.list.showAll"), onPress: () => setGroup(null) };

  const emptyState =
    applications.length > 0 ? (
      <StateMessage
        shape="cards"
        icon="footsteps"
        title={t("tracker.list.noResultTitle")}
        message={t("tracker.list.noResultMessage")}
        action={showAllAction}
      />
    ) : (
      <StateMessage
        shape="cards"
        icon="checkmark"
        title={t("tracker.list.emptyTitle")}
        message={t("tracker.list.emptyMessage")}
        action={emptyAction}
      />
    );

  return (
    <Screen header={<StatusNotices updatedAt={query.dataUpdatedAt} />}>
      <List
        items={visibleApplications}
        getKey={({ opportunity }) => opportunity.id}
        renderItem={renderApplication}
        header={
          <>
            {children}
            {applications.length > 0 && (
              <StatusFilter applications={applications} value={group} onChange={setGroup} />
            )}
          </>
        }
        placeholder={query.data && emptyState}
        footer={
          <>
            {!query.data && <QueryPlaceholder query={query} shape="cards" />}
            {group && visibleApplications.length > 0 && (
              <Button variant="text" {...showAllAction} />
            )}
          </>
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
