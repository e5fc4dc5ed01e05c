import { useState, type ReactElement } from "react";
import { LIMITS } from "../../api/constants";
import { useOwnRequests } from "../../hooks/requests/useOwnRequests";
import { createRequestWrite } from "../../hooks/requests/writes";
import { useQueuedWrites } from "../../hooks/useQueuedWrites";
import type { ScreenProps } from "../../navigation/types";
import { DraftRestoration } from "./components/DraftRestoration";
import { RequestForm } from "./components/RequestForm";
import { RequestLimitMessage } from "./components/RequestLimitMessage";

export function NewRequestScreen({ navigation, route }: ScreenProps<"NewRequest">): ReactElement {
  const isAtLimit = useOwnRequests().openCount >= LIMITS.maxOpenRequests;
  // Decided on opening: a limit reached later must not replace the form while the user types.
  const [isLimitUnacknowledged, setIsLimitUnacknowledged] = useState(isAtLimit);
  const [refusedWrite] = useQueuedWrites(
    createRequestWrite,
    ({ payload, status }) => status === "refused" && payload.id === route.params?.refusedRequestId,
  );

  if (isAtLimit && isLimitUnacknowledged) {
    return (
      <RequestLimitMessage
        onShowRequests={() => navigation.popTo("Tabs", { screen: "Support" })}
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
      onSubmitted={(requestId) => navigation.replace("RequestDetail", { requestId })}
      onDiscarded={() => navigation.goBack()}
    />
  );
}
