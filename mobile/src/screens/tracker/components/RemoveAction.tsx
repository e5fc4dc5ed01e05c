import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { ConfirmSheet, IconButton, showToast } from "../../../design-system";
import { useApplicationActions } from "../../../hooks/applications/useApplicationActions";

export function RemoveAction({
  opportunity,
}: {
  opportunity: Schemas["OpportunityCard"];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { removeApplication } = useApplicationActions(opportunity);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmRemoval(): Promise<void> {
    setIsConfirming(false);
    // Leaving first queues any unsaved note before the removal, which then discards it.
    navigation.goBack();
    if (await removeApplication())
      showToast({ kind: "info", message: t("tracker.detail.removed") });
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t("tracker.detail.remove")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        icon="trash"
        title={t("tracker.detail.removeTitle")}
        message={t("tracker.detail.removeMessage")}
        confirmLabel={t("tracker.detail.removeConfirm")}
        onConfirm={() => void confirmRemoval()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
