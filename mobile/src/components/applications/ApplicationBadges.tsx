import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../design-system";
import {
  isCreationRefused,
  type TrackedApplication,
} from "../../hooks/applications/trackedApplication";
import { WriteStatusBadge } from "../WriteStatusBadge";
import { APPLICATION_STATUS_APPEARANCES } from "./statusAppearances";

/** Put it in a wrapping `Row`. */
export function ApplicationBadges({
  application,
}: {
  application: TrackedApplication;
}): ReactElement {
  const { t } = useTranslation();
  const { status, unconfirmedWrite } = application;
  return (
    <>
      {!isCreationRefused(application) && (
        <Badge {...APPLICATION_STATUS_APPEARANCES[status]} label={t(`tracker.status.${status}`)} />
      )}
      {unconfirmedWrite && <WriteStatusBadge status={unconfirmedWrite.status} />}
    </>
  );
}
