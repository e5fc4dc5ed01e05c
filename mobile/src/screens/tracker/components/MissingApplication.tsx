import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../../components/QueryPlaceholder";
import { ScrollScreen, StackHeader, StateMessage } from "../../../design-system";
import { useApplications } from "../../../hooks/applications/useApplications";
import type { ScreenProps } from "../../../navigation/types";

/** The screen of an application that is not loaded yet, or was removed. */
export function MissingApplication(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<"ApplicationDetail">["navigation"]>();
  // False during the closing transition that follows the user's own removal.
  const isFocused = useIsFocused();
  const { query } = useApplications();
  const openList = (): void =>
    navigation.popTo("Tabs", { screen: "Tracker", params: { section: "applications" } });
  return (
    <ScrollScreen header={<StackHeader title={t("tracker.detail.title")} />}>
      {!query.data && <QueryPlaceholder query={query} shape="folder" />}
      {query.data && isFocused && (
        <StateMessage
          shape="folder"
          icon="help"
          title={t("tracker.detail.missingTitle")}
          message={t("tracker.detail.missingMessage")}
          action={{ label: t("tracker.detail.missingAction"), onPress: openList }}
        />
      )}
    </ScrollScreen>
  );
}
