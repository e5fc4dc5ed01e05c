import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../design-system";
import { useRequestDraft } from "../../../hooks/newRequest/useRequestDraft";

/** The form closes without a question, so a saved draft could otherwise be taken for a sent request. */
export function RequestDraftNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasContent } = useRequestDraft();
  if (!hasContent) return null;
  return (
    <Notice
      icon="create-outline"
      tone="accent"
      message={t("support.list.unsentDraft")}
      action={{
        label: t("support.list.openDraft"),
        onPress: () => navigation.navigate("NewRequest"),
      }}
    />
  );
}
