import { i18n } from "../../i18n";

/** "412 KB" or "1,2 Mo", in the current language. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.max(1, Math.round(byteCount / 1000));
  if (kilobytes < 1000) return i18n.t("photos.kilobytes", { size: kilobytes });
  const megabytes = Math.round(kilobytes / 100) / 10;
  return i18n.t("photos.megabytes", { size: megabytes.toLocaleString(i18n.language) });
}
