import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row, sizes, SkeletonBlock } from "../../../design-system";

const INPUT_HEIGHTS = [sizes.input, sizes.input, sizes.input, 2 * sizes.input];

export function OfferFormSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg" accessible role="progressbar" aria-label={t("common.loading")}>
      <SkeletonBlock width="35%" height={20} />
      <Row gap="sm">
        <SkeletonBlock width="30%" height={sizes.chip} />
        <SkeletonBlock width="30%" height={sizes.chip} />
        <SkeletonBlock width="30%" height={sizes.chip} />
      </Row>
      {INPUT_HEIGHTS.map((height, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="30%" />
          <SkeletonBlock height={height} />
        </Column>
      ))}
    </Column>
  );
}
