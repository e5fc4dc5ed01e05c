import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../api/constants";
import { Button, ScrollScreen, StateMessage } from "../../../design-system";
import { NewRequestHeader } from "./NewRequestHeader";

interface RequestLimitMessageProps {
  onShowRequests: () => void;
  onOpenDraft: () => void;
}

export function RequestLimitMessage({
  onShowRequests,
  onOpenDraft,
}: RequestLimitMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<NewRequestHeader />}
      footer={
        <>
          <Button label={t("newRequest.limit.showRequests")} onPress={onShowRequests} />
          <Button variant="text" label={t("newRequest.limit.openDraft")} onPress={onOpenDraft} />
        </>
      }
    >
      <StateMessage
        shape="document"
        icon="hourglass"
        title={t("newRequest.limit.title", { maxCount: LIMITS.maxOpenRequests })}
        message={t("newRequest.limit.message")}
      />
    </ScrollScreen>
  );
}
