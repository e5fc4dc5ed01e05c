import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../design-system";
import type { QueuedWrite } from "../offline/queuedWrite";

export function WriteStatusBadge({ status }: { status: QueuedWrite["status"] }): ReactElement {
  const { t } = useTranslation();
  const isPending = status === "pending";
  return (
    <Badge
      icon={isPending ? "cloud-upload-outline" : "alert-circle"}
      tone={isPending ? "secondary" : "danger"}
      label={t(`common.writeStatus.${status}`)}
    />
  );
}
