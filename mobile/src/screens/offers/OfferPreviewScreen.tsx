import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OpportunityHero } from "../../components/opportunities/OpportunityHero";
import { OpportunitySections } from "../../components/opportunities/OpportunitySections";
import { Notice, ScrollScreen, StackHeader } from "../../design-system";
import type { ScreenProps } from "../../navigation/types";

export function OfferPreviewScreen({ route }: ScreenProps<"OfferPreview">): ReactElement {
  const { t } = useTranslation();
  const { content, isConflictingVersion } = route.params;
  const opportunity = { ...content, status: "open" } as const;
  return (
    <ScrollScreen header={<StackHeader title={t("offers.preview")} />}>
      {isConflictingVersion ? (
        <Notice icon="people-outline" tone="warning" message={t("offers.conflictPreviewNotice")} />
      ) : (
        <Notice icon="eye-outline" tone="info" message={t("offers.previewNotice")} />
      )}
      <OpportunityHero opportunity={opportunity} />
      <OpportunitySections opportunity={opportunity} />
    </ScrollScreen>
  );
}
