import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OpportunityDetailBody } from "../../components/opportunities/OpportunityDetailBody";
import { Notice, ScrollScreen, StackHeader } from "../../design-system";
import type { ScreenProps } from "../../navigation/types";

export function OfferPreviewScreen({ route }: ScreenProps<"OfferPreview">): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t("offers.preview")} />}>
      <Notice icon="eye-outline" tone="info" message={t("offers.previewNotice")} />
      <OpportunityDetailBody opportunity={{ ...route.params.content, status: "open" }} />
    </ScrollScreen>
  );
}
