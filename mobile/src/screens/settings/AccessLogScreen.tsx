import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../components/PagedList";
import { QueryPlaceholder } from "../../components/QueryPlaceholder";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Notice, Screen, StateMessage } from "../../design-system";
import { useAccessLog, type AccessLogGroup } from "../../hooks/account/useAccessLog";
import type { ScreenProps } from "../../navigation/types";
import { AccessLogCard } from "./components/AccessLogCard";

function renderGroup(group: AccessLogGroup): ReactElement {
  return <AccessLogCard group={group} />;
}

export function AccessLogScreen({ navigation }: ScreenProps<"AccessLog">): ReactElement {
  const { t } = useTranslation();
  const query = useAccessLog();
  const hasEntries = query.data?.pages.some((page) => page.items.length > 0);
  const privacyAction = {
    label: t("settings.accessLog.privacyAction"),
    onPress: () => navigation.navigate("PrivacyNotice"),
  };
  const emptyState = (
    <StateMessage
      shape="logbook"
      icon="eye-off"
      title={t("settings.accessLog.emptyTitle")}
      message={t("settings.accessLog.emptyMessage")}
      action={privacyAction}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader title={t("settings.accessLog.title")} updatedAt={query.dataUpdatedAt} />
      }
    >
      <PagedList
        query={query}
        placeholder={<QueryPlaceholder query={query} shape="logbook" />}
        renderItem={renderGroup}
        emptyState={emptyState}
        footer={
          hasEntries ? (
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
