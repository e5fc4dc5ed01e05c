import type { TFunction } from "i18next";
import {
  isCreationRefused,
  type TrackedApplication,
} from "../../hooks/applications/trackedApplication";

/** The text of `ApplicationBadges`, for the accessibility label of a control that contains them. */
export function describeBadges(application: TrackedApplication, t: TFunction): string {
  const { status, unconfirmedWrite } = application;
  return [
    !isCreationRefused(application) && t(`tracker.status.${status}`),
    unconfirmedWrite && t(`common.writeStatus.${unconfirmedWrite.status}`),
  ]
    .filter(Boolean)
    .join(", ");
}
