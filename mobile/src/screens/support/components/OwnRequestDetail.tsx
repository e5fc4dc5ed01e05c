import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { THEME_APPEARANCES } from "../../../components/appearances";
import { RequestTimeline } from "../../../components/requests/RequestTimeline";
import { ThreadLayout } from "../../../components/requests/ThreadLayout";
import { Button, Card, IconTile, InitialsAvatar, Notice, Text } from "../../../design-system";
import type { RequestDetail } from "../../../hooks/requests/useRequestDetail";
import { EndedRequestNotice } from "./EndedRequestNotice";
import { QueuedRequestNotice } from "./QueuedRequestNotice";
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
  const { menuItems, startAction, confirmation } = useRequestActions(request);
  const { advisorName, creationWrite, state } = request;
  const { icon, tone } = THEME_APPEARANCES[request.theme];
  const theme = t(`enums.theme.${request.theme}`);

  function renderPrompt(): ReactElement {
    if (creationWrite) return <QueuedRequestNotice requestId={request.id} write={creationWrite} />;
    if (state === "submitted")
      return (
        <Notice
          icon="hourglass-outline"
          tone="info"
          message={t("support.detail.awaitingAdvisor")}
        />
      );
    if (!request.allowedActions.includes("close")) return <EndedRequestNotice state={state} />;
    return (
      <Card>
        <Text>{t("support.detail.resolvedQuestion")}</Text>
        <Button
          isCompact
          icon="checkmark"
          label={t("support.detail.confirmResolved")}
          onPress={() => startAction("close")}
        />
      </Card>
    );
  }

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
        prompt={renderPrompt()}
      />
      {confirmation}
    </>
  );
}
