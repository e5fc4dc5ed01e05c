import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet, type IconName } from "../../../design-system";
import type { RequestDetail } from "../../../hooks/requests/useRequestDetail";
import { changeStateWrite, recordCallWrite } from "../../../hooks/requests/writes";
import { useEnqueueWrite } from "../../../hooks/useEnqueueWrite";
import { useSession } from "../../../hooks/useSession";

/** `discard` deletes a request that the server has not confirmed; the server allows the others. */
export type ConfirmableAction = "cancel" | "close" | "resolve" | "record_call" | "discard";

export const ACTION_APPEARANCES: Record<
  ConfirmableAction,
  { icon: IconName; isDestructive: boolean }
> = {
  cancel: { icon: "close-circle-outline", isDestructive: true },
  close: { icon: "checkmark-circle-outline", isDestructive: false },
  resolve: { icon: "checkmark-circle-outline", isDestructive: false },
  record_call: { icon: "checkmark-done-outline", isDestructive: false },
  discard: { icon: "trash-outline", isDestructive: true },
};

const TARGET_STATES = { cancel: "cancelled", close: "closed", resolve: "resolved" } as const;

interface ActionConfirmationProps {
  request: RequestDetail;
  action: ConfirmableAction;
  onClose: () => void;
}

/** Asks for confirmation while it is mounted, then queues the action. */
export function ActionConfirmation({
  request: { id: requestId, creationWrite },
  action,
  onClose,
}: ActionConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queue } = useSession();
  const enqueueStateChange = useEnqueueWrite(changeStateWrite);
  const enqueueCall = useEnqueueWrite(recordCallWrite);

  function performAction(): void {
    onClose();
    switch (action) {
      case "record_call":
        void enqueueCall({ requestId, id: randomUUID() });
        break;
      case "discard":
        navigation.goBack();
        if (creationWrite) void queue.discardWrite(creationWrite.id);
        break;
      default:
        void enqueueStateChange({ requestId, id: randomUUID(), state: TARGET_STATES[action] });
    }
  }

  return (
    <ConfirmSheet
      {...ACTION_APPEARANCES[action]}
      isVisible
      title={t(`support.actions.${action}.title`)}
      message={t(`support.actions.${action}.message`)}
      confirmLabel={t(`support.actions.${action}.confirm`)}
      cancelLabel={t("common.notNow")}
      onConfirm={performAction}
      onClose={onClose}
    />
  );
}
