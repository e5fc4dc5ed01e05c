import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../components/PagedList";
import { Notice, Screen, StateMessage } from "../../design-system";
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
  const hasVisits = query.data?.pages.some((page) => page.items.length > 0);
  const privacyAction = {
    label: t("settings.accessLog.privacyAction"),
    onPress: () => navigation.navigate("PrivacyNotice"),
  };
  const emptyState = (
    <StateMessage
      shape="shield"
      icon="eye-off"
      title={t("settings.accessLog.emptyTitle")}
      message={t("settings.accessLog.emptyMessage")}
      action={privacyAction}
    />
  );
  return (
    <Screen
      header={
        <SettingsHeader title={t("settings.accessLog.title")} updatedAt={query.dataUpdatedAt} />
      }
    >
      <PagedList
        query={query}
        renderItem={renderVisit}
        emptyState={emptyState}
        footer={
          hasVisits ? (
            <Notice
              icon="shield-checkmark-outline"
              message={t("settings.accessLog.explanation")}
              action={privacyAction}
            />
          ) : null
        }
      />
    </Screen>
  );
}
