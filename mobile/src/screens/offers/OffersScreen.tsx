import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusNotices } from "../../components/StatusNotices";
import { ScrollScreen, TabHeader } from "../../design-system";

export function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StatusNotices />}>
      <TabHeader title={t("common.tabs.Offers")} />
    </ScrollScreen>
  );
}
