import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Notice, Text } from "../../../design-system";
import type { RequestDetail } from "../../../hooks/requests/useRequestDetail";
import { EndedRequestNotice } from "./EndedRequestNotice";
import { QueuedRequestNotice } from "./QueuedRequestNotice";

interface OwnRequestStatusProps {
  request: RequestDetail;
  onConfirmResolved: () => void;
}

/** Ends a beneficiary's thread with the next step of the request. */
export function OwnRequestStatus({
  request: { id, allowedActions, contactChannel, creationWrite, notifyOnReply, state },
  onConfirmResolved,
}: OwnRequestStatusProps): ReactElement {
  const { t } = useTranslation();
  if (creationWrite) return <QueuedRequestNotice requestId={id} write={creationWrite} />;
  if (state === "submitted" || state === "assigned") {
    const isNotified = notifyOnReply || contactChannel === "sms";
    return (
      <Notice
        icon="hourglass-outline"
        tone="info"
        message={t(
          isNotified ? "support.detail.awaitingNotification" : "support.detail.awaitingAdvisor",
        )}
      />
    );
  }
  if (allowedActions.includes("close")) {
    return (
      <Card>
        <Text>{t("support.detail.resolvedQuestion")}</Text>
        <Button
          isCompact
          icon="checkmark"
          label={t("support.detail.confirmResolved")}
          onPress={onConfirmResolved}
        />
      </Card>
    );
  }
  return <EndedRequestNotice state={state} />;
}
