import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { List, Notice, Screen, StateMessage } from "../../design-system";
import { useAccessLog, type StaffVisit } from "../../hooks/account/useAccessLog";
import type { ScreenProps } from "../../navigation/types";
import { SettingsHeader } from "./components/SettingsHeader";
import { StaffVisitCard } from "./components/StaffVisitCard";

function renderVisit(visit: StaffVisit): ReactElement {
  return <StaffVisitCard visit={visit} />;
}

export function AccessLogScreen({ navigation }: ScreenProps<"AccessLog">): ReactElement {
  const { t } = useTranslation();
  const query = useAccessLog();
  const visits = query.data ?? [];
  const emptyState = (
    <StateMessage
      shape="shield"
      icon="eye-off"
      title={t("settings.accessLog.emptyTitle")}
      message={t("settings.accessLog.emptyMessage")}
      action={{
        label: t("settings.accessLog.emptyAction"),
        onPress: () => navigation.navigate("PrivacyNotice"),
      }}
    />
  );
  return (
    <Screen
      header={
        <SettingsHeader title={t("settings.accessLog.title")} updatedAt={query.dataUpdatedAt} />
      }
    >
      <List
        items={visits}
        getKey={(visit) => visit.key}
        renderItem={renderVisit}
        header={
          visits.length > 0 ? (
            <Notice
              icon="shield-checkmark-outline"
              message={t("settings.accessLog.introduction")}
            />
          ) : null
        }
        placeholder={query.data ? emptyState : <QueryPlaceholder query={query} />}
        onRefresh={query.refetch}
        onEndReached={
          query.hasNextPage ? () => void query.fetchNextPage({ cancelRefetch: false }) : undefined
        }
      />
    </Screen>
  );
}
