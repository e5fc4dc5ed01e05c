import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../design-system";

interface DiscardChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** Called when the user confirms, before the screen closes. */
  onDiscard?: () => void;
}

/** Asks before the screen is closed, by any means, while `hasUnsavedChanges` is true. */
export function DiscardChangesGuard({
  hasUnsavedChanges,
  onDiscard,
}: DiscardChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isDestructive
      isVisible={blockedAction !== null}
      icon="create"
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
