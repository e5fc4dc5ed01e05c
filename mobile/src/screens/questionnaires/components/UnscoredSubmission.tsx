import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteStatusBadge } from "../../../components/WriteStatusBadge";
import { Row, StateMessage } from "../../../design-system";
import { useSession } from "../../../hooks/useSession";
import type { QueuedWrite } from "../../../offline/queuedWrite";

/** Replaces the result while the answers are in the queue: only the server computes a score. */
export function UnscoredSubmission({ write }: { write: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const { queue } = useSession();
  const title = t(`questionnaires.unscored.${write.status}`);

  if (write.status === "pending") {
    return (
      <>
        <StateMessage
          shape="gauge"
          icon="hourglass"
          title={title}
          message={t("questionnaires.unscored.pendingMessage")}
        />
        <Row justify="center">
          <WriteStatusBadge status="pending" />
        </Row>
      </>
    );
  }

  const action =
    write.status === "failed"
      ? { label: t("common.retry"), onPress: () => void queue.retryWrite(write.id) }
      : {
          label: t("questionnaires.erase.action"),
          onPress: () => void queue.discardWrite(write.id),
        };
  return (
    <StateMessage
      shape="gauge"
      icon="alert"
      title={title}
      message={t(`errors.${write.errorCode ?? "internal_error"}`)}
      action={action}
    />
  );
}
