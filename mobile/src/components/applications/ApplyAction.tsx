import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import type { Schemas } from "../../api/types";
import { Button, Column, ConfirmSheet, showToast, Text } from "../../design-system";
import { isOpportunityClosed } from "../../domain/deadline";
import { useApplicationActions } from "../../hooks/applications/useApplicationActions";
import { useApplication } from "../../hooks/applications/useApplications";
import { useIsReadOnly } from "../../hooks/user/useCurrentUser";
import { ApplicationLink } from "./ApplicationLink";

interface ApplyActionProps {
  opportunity: Schemas["OpportunityCard"];
  /** True once a call, an e-mail or a link was opened from the detail screen. */
  hasOpenedContact: boolean;
}

/** Takes the remaining width of the `Row` in an opportunity's footer. */
export function ApplyAction({ opportunity, hasOpenedContact }: ApplyActionProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication(opportunity.id);
  const { createApplication, removeApplication } = useApplicationActions(opportunity);
  const isReadOnly = useIsReadOnly();
  const [promptState, setPromptState] = useState<"idle" | "visible" | "answered">("idle");
  const isClosed = isOpportunityClosed(opportunity);
  const canApply = !application && !isClosed && !isReadOnly;
  const shouldPromptOnReturn = canApply && hasOpenedContact && promptState === "idle";

  useEffect(() => {
    if (!shouldPromptOnReturn) return;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") setPromptState("visible");
    });
    return () => subscription.remove();
  }, [shouldPromptOnReturn]);

  async function markAsApplied(): Promise<void> {
    setPromptState("answered");
    if (!(await createApplication())) return;
    showToast({
      message: t("tracker.apply.done"),
      action: { label: t("common.undo"), onPress: () => void removeApplication() },
    });
  }

  return (
    <>
      {application ? (
        <ApplicationLink application={application} />
      ) : (
        <Column fill gap="sm">
          {isClosed && (
            <Text variant="caption" tone="secondary" align="center">
              {t("tracker.apply.closedReason")}
            </Text>
          )}
          <Button
            icon="checkmark-circle-outline"
            label={t("tracker.apply.action")}
            isDisabled={!canApply}
            onPress={() => void markAsApplied()}
          />
        </Column>
      )}
      <ConfirmSheet
        isVisible={promptState === "visible"}
        icon="paper-plane"
        title={t("tracker.apply.promptTitle")}
        message={t("tracker.apply.promptMessage")}
        confirmLabel={t("tracker.apply.promptConfirm")}
        cancelLabel={t("tracker.apply.promptCancel")}
        onConfirm={() => void markAsApplied()}
        onClose={() => setPromptState("answered")}
      />
    </>
  );
}
