import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import {
  Button,
  ScrollScreen,
  showToast,
  SkeletonCards,
  StateMessage,
} from "../../../design-system";
import { useRequestDraft } from "../../../hooks/newRequest/useRequestDraft";
import type { QueuedWrite } from "../../../offline/queuedWrite";
import { NewRequestHeader } from "./NewRequestHeader";

interface DraftRestorationProps {
  refusedWrite: QueuedWrite<Schemas["CreateRequestBody"]>;
  onKeepDraft: () => void;
}

/** Turns `refusedWrite` back into the draft, after a question when that would overwrite another draft. */
export function DraftRestoration({
  refusedWrite,
  onKeepDraft,
}: DraftRestorationProps): ReactElement {
  const { t } = useTranslation();
  const { hasContent, restoreRequest } = useRequestDraft();
  const [needsConfirmation, setNeedsConfirmation] = useState(hasContent);

  const startRestoration = useEffectEvent(() => {
    restoreRequest(refusedWrite).catch(() => {
      showToast({ kind: "error", message: t("common.storageFailed") });
      onKeepDraft();
    });
  });
  useEffect(() => {
    if (!needsConfirmation) startRestoration();
  }, [needsConfirmation]);

  if (!needsConfirmation) {
    return (
      <ScrollScreen header={<NewRequestHeader />}>
        <SkeletonCards />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={<NewRequestHeader />}
      footer={
        <>
          <Button label={t("newRequest.otherDraft.keep")} onPress={onKeepDraft} />
          <Button
            variant="danger"
            label={t("newRequest.otherDraft.replace")}
            onPress={() => setNeedsConfirmation(false)}
          />
        </>
      }
    >
      <StateMessage
        shape="document"
        icon="swap-horizontal"
        title={t("newRequest.otherDraft.title")}
        message={t("newRequest.otherDraft.message")}
      />
    </ScrollScreen>
  );
}
