import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "../api/errors";
import { Notice } from "../design-system";

/** A failed request, where there is no room for `QueryPlaceholder`. */
export function RetryNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      isAlert
      icon="alert-circle-outline"
      tone="danger"
      message={t(`errors.${getErrorCode(error)}`)}
      action={{ label: t("common.retry"), onPress: () => void onRetry() }}
    />
  );
}
