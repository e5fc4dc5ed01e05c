import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import type { Schemas } from "../../../api/types";
import { IconButton, showToast } from "../../../design-system";
import { runSystemActivity } from "../../../device/systemActivity";
import { useFormatters } from "../../../i18n/useFormatters";

function joinNonEmpty(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** The text has no score and does not name the app, so it reveals nothing about the sender. */
export function ShareButton({ detail }: { detail: Schemas["OpportunityDetail"] }): ReactElement {
  const { t } = useTranslation();
  const { pickText, formatLocation, formatDay } = useFormatters();

  function buildMessage(): string {
    const summaryLines = [
      pickText(detail.titleFr, detail.titleEn),
      `${t(`enums.opportunityType.${detail.type}`)} · ${detail.organiser}`,
      joinNonEmpty([detail.address, formatLocation(detail)], ", "),
      detail.deadline &&
        t("opportunities.detail.shareDeadline", { date: formatDay(detail.deadline, "long") }),
    ];
    const applicationLines = [
      pickText(detail.howToApplyFr, detail.howToApplyEn),
      detail.contactPhone,
      detail.contactEmail,
      detail.contactUrl,
    ];
    const paragraphs = [
      joinNonEmpty(summaryLines, "\n"),
      pickText(detail.descriptionFr, detail.descriptionEn),
      pickText(detail.requirementsFr, detail.requirementsEn),
      joinNonEmpty(applicationLines, "\n"),
      t("opportunities.detail.neverPay"),
    ];
    return joinNonEmpty(paragraphs, "\n\n");
  }

  function shareOpportunity(): void {
    runSystemActivity(() => Share.share({ message: buildMessage() })).catch(() =>
      showToast({ kind: "error", message: t("opportunities.detail.shareFailed") }),
    );
  }

  return (
    <IconButton
      icon="share-social-outline"
      label={t("opportunities.detail.share")}
      onPress={shareOpportunity}
    />
  );
}
