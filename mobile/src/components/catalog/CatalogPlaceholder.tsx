import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice, Row, sizes, SkeletonBlock } from "../../design-system";

const SKELETON_CHIP_WIDTHS = [104, 136, 120, 88];

/** The loading or error state of a picker. It is compact, because the rest of the form stays usable. */
export function CatalogPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <Notice
        icon="cloud-offline-outline"
        tone="warning"
        message={t("catalog.loadFailed")}
        action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <Row wrap gap="sm" accessible role="progressbar" aria-label={t("common.loading")}>
      {SKELETON_CHIP_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={sizes.chip} />
      ))}
    </Row>
  );
}
