import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../design-system";
import { useSession } from "../../../hooks/useSession";
import type { QueuedWrite } from "../../../offline/queuedWrite";

interface QueuedRequestNoticeProps {
  requestId: string;
  write: QueuedWrite;
}

export function QueuedRequestNotice({ requestId, write }: QueuedRequestNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queue } = useSession();
  if (write.status === "pending")
    return <Notice icon="cloud-upload-outline" tone="info" message={t("support.queued.request")} />;

  const retryAction = { label: t("common.retry"), onPress: () => void queue.retryWrite(write.id) };
  const editAction = {
    label: t("support.queued.editRequest"),
    onPress: () =>
      navigation.dispatch(StackActions.replace("NewRequest", { refusedRequestId: requestId })),
  };
  return (
    <Notice
      icon="alert-circle"
      tone="danger"
      message={t(`errors.${write.errorCode ?? "internal_error"}`)}
      action={write.status === "failed" ? retryAction : editAction}
    />
  );
}
