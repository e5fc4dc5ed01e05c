import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "../../../design-system";
import { questionnaireResultsQuery } from "../../../hooks/questionnaires/queries";
import { useSession } from "../../../hooks/useSession";
import type { QueuedWrite } from "../../../offline/queuedWrite";

/** Replaces the result while the answers are in the queue: only the server computes a score. */
export function UnscoredSubmission({ write }: { write: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const { queue, queryClient } = useSession();
  const title = t(`questionnaires.unscored.${write.status}`);

  function eraseAnswers(): void {
    void queue.discardWrite(write.id);
    // `retake_cooldown` means that the server has a result which this phone has not loaded.
    void queryClient.invalidateQueries({ queryKey: questionnaireResultsQuery.queryKey });
  }

  if (write.status === "pending") {
    return (
      <StateMessage
        shape="gauge"
        icon="hourglass"
        title={title}
        message={t("questionnaires.unscored.pendingMessage")}
      />
    );
  }

  const action =
    write.status === "failed"
      ? { label: t("common.retry"), onPress: () => void queue.retryWrite(write.id) }
      : { label: t("questionnaires.erase.action"), onPress: eraseAnswers };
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
