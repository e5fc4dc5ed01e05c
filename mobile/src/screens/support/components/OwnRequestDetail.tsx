import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { THEME_APPEARANCES } from "../../../components/appearances";
import { RequestTimeline } from "../../../components/requests/RequestTimeline";
import { ThreadLayout } from "../../../components/requests/ThreadLayout";
import { IconTile, InitialsAvatar, useIsShortWindow } from "../../../design-system";
import type { RequestDetail } from "../../../hooks/requests/useRequestDetail";
import { OwnRequestStatus } from "./OwnRequestStatus";
import { RequestHeader } from "./RequestHeader";
import { useRequestActions } from "./useRequestActions";

export function OwnRequestDetail({
  request,
  fetchedAt,
}: {
  request: RequestDetail;
  fetchedAt: number;
}): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { menuItems, startAction, confirmation } = useRequestActions(request);
  const { advisorName, creationWrite } = request;
  const { icon, tone } = THEME_APPEARANCES[request.theme];
  const theme = t(`enums.theme.${request.theme}`);

  const header = advisorName ? (
    <RequestHeader
      avatar={<InitialsAvatar name={advisorName} size={40} />}
      title={advisorName}
      subtitle={t("support.detail.advisorSubtitle", { theme })}
      menuItems={menuItems}
    />
  ) : (
    <RequestHeader
      avatar={<IconTile name={icon} tone={tone} size={40} />}
      title={t("support.detail.ownTitle")}
      subtitle={theme}
      menuItems={menuItems}
    />
  );

  return (
    <>
      <ThreadLayout
        request={request}
        fetchedAt={fetchedAt}
        header={header}
        summary={!creationWrite && <RequestTimeline request={request} />}
        isSummaryFixed={!isShortWindow}
        status={
          <OwnRequestStatus request={request} onConfirmResolved={() => startAction("close")} />
        }
      />
      {confirmation}
    </>
  );
}
