import { useState, type ReactElement } from "react";
import { LIMITS } from "../../api/constants";
import { useRequestDraft } from "../../hooks/newRequest/useRequestDraft";
import { useOwnRequests } from "../../hooks/requests/useOwnRequests";
import { createRequestWrite } from "../../hooks/requests/writes";
import { useQueuedWrites } from "../../hooks/useQueuedWrites";
import type { ScreenProps } from "../../navigation/types";
import { DraftRestoration } from "./components/DraftRestoration";
import { RequestForm } from "./components/RequestForm";
import { RequestLimitMessage } from "./components/RequestLimitMessage";

export function NewRequestScreen({ navigation, route }: ScreenProps<"NewRequest">): ReactElement {
  const isAtLimit = useOwnRequests().openCount >= LIMITS.maxOpenRequests;
  const { hasContent: hasDraft } = useRequestDraft();
  const [refusedWrite] = useQueuedWrites(
    createRequestWrite,
    ({ payload, status }) => status === "refused" && payload.id === route.params?.refusedRequestId,
  );
  // Decided on opening: a limit reached later must not replace the form while the user types.
  // With text to return to, the form opens directly and states the limit itself.
  const [isLimitUnacknowledged, setIsLimitUnacknowledged] = useState(
    isAtLimit && !hasDraft && !refusedWrite,
  );
  // The form checks every other field fully, so `validation_failed` is about the phone number.
  const [refusedPhone] = useState(
    refusedWrite?.errorCode === "validation_failed" ? refusedWrite.payload.contactPhone : undefined,
  );
  const showRequests = (): void => navigation.popTo("Tabs", { screen: "Support" });

  if (isAtLimit && isLimitUnacknowledged) {
    return (
      <RequestLimitMessage
        onShowRequests={showRequests}
        onOpenDraft={() => setIsLimitUnacknowledged(false)}
      />
    );
  }
  if (refusedWrite) {
    return (
      <DraftRestoration
        refusedWrite={refusedWrite}
        onKeepDraft={() => navigation.setParams({ refusedRequestId: undefined })}
      />
    );
  }
  return (
    <RequestForm
      initialTheme={route.params?.theme}
      isAtLimit={isAtLimit}
      refusedPhone={refusedPhone}
      onSubmitted={(requestId) => navigation.replace("RequestDetail", { requestId })}
      onDiscarded={() => navigation.goBack()}
      onShowRequests={showRequests}
    />
  );
}
