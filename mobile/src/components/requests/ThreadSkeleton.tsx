import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row, SkeletonBlock } from "../../design-system";

export function ThreadSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t("common.loading")}>
      <Row justify="flex-end">
        <SkeletonBlock width="80%" height={96} />
      </Row>
      <SkeletonBlock width="70%" height={64} />
      <Row justify="flex-end">
        <SkeletonBlock width="50%" height={56} />
      </Row>
    </Column>
  );
}
