import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusNotices } from "../../components/StatusNotices";
import { ScrollScreen, TabHeader } from "../../design-system";

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StatusNotices />}>
      <TabHeader title={t("common.tabs.Account")} />
    </ScrollScreen>
  );
}
