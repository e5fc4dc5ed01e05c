import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice, useIsLargeText } from "../design-system";

/** Links to the DeleteAccount screen. Renders nothing there, since that screen explains the state. */
export function ReadOnlyNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isLargeText = useIsLargeText();
  if (route.name === "DeleteAccount") return null;
  return (
    <Notice
      icon="lock-closed-outline"
      tone="danger"
      message={t(isLargeText ? "common.readOnlyShortNotice" : "common.readOnlyNotice")}
      action={{
        label: t(isLargeText ? "common.readOnlyShortAction" : "common.readOnlyAction"),
        onPress: () => navigation.navigate("DeleteAccount", undefined, { pop: true }),
      }}
    />
  );
}
