import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, ListGroup, ListRow, SectionTitle } from "../../design-system";
import { useIsReadOnly } from "../../hooks/user/useCurrentUser";

export function DataRightsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDeletionPending = useIsReadOnly();
  return (
    <Column gap="md">
      <SectionTitle title={t("settings.sections.data")} />
      <ListGroup>
        <ListRow
          icon="eye-outline"
          label={t("settings.accessLog.title")}
          onPress={() => navigation.navigate("AccessLog")}
        />
        <ListRow
          icon="download-outline"
          label={t("settings.export.title")}
          onPress={() => navigation.navigate("DataExport")}
        />
        <ListRow
          isDestructive
          icon={isDeletionPending ? "hourglass-outline" : "trash-outline"}
          label={t(`deletions.${isDeletionPending ? "pending" : "request"}.title`)}
          hint={isDeletionPending ? t("deletions.pending.hint") : undefined}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>
    </Column>
  );
}
