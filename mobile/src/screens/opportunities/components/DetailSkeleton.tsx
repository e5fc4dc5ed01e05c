import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, SkeletonBlock } from "../../../design-system";

export function DetailSkeleton({ includesHero }: { includesHero: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t("common.loading")}>
      {includesHero && (
        <>
          <SkeletonBlock width={80} height={26} />
          <SkeletonBlock width="85%" height={30} />
          <SkeletonBlock width="50%" />
          <SkeletonBlock height={64} />
        </>
      )}
      <SkeletonBlock width="45%" height={18} />
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
    </Column>
  );
}
