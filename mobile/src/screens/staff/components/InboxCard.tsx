import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { getBeneficiaryName } from "../../../components/requests/getBeneficiaryName";
import { RequestCard } from "../../../components/requests/RequestCard";
import { InitialsAvatar } from "../../../design-system";
import { removeCachedRequest } from "../../../hooks/requests/cacheUpdates";
import { applyReadMarkers } from "../../../hooks/requests/queuedRequest";
import { useRequestWrites } from "../../../hooks/requests/useRequestWrites";
import { markReadWrite } from "../../../hooks/requests/writes";
import { useQueuedWrites } from "../../../hooks/useQueuedWrites";
import { formatWaitingTime, getWaitingTone } from "../waitingTime";

interface InboxCardProps {
  request: Schemas["RequestSummary"];
  isAdvisorShown: boolean;
  now: number;
}

export const InboxCard = memo(function InboxCard({
  request,
  isAdvisorShown,
  now,
}: InboxCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [oldestWrite] = useRequestWrites(request.id);
  const markerWrites = useQueuedWrites(
    markReadWrite,
    ({ payload }) => payload.requestId === request.id,
  );
  const { advisorName, waitingSince } = request;

  function openRequest(): void {
    // A copy cached before the erasure would show the name and messages until a refetch succeeds.
    if (!request.beneficiary) removeCachedRequest(queryClient, request.id);
    navigation.navigate("RequestDetail", { requestId: request.id });
  }

  return (
    <RequestCard
      hasThemeBadge
      request={applyReadMarkers(request, markerWrites)}
      writeStatus={oldestWrite?.status}
      title={getBeneficiaryName(t, request)}
      leading={<InitialsAvatar name={request.beneficiary?.fullName ?? null} />}
      time={waitingSince ? formatWaitingTime(t, waitingSince, now) : undefined}
      timeTone={waitingSince ? getWaitingTone(waitingSince, now) : undefined}
      footnote={
        isAdvisorShown && advisorName ? t("staff.inbox.advisor", { name: advisorName }) : undefined
      }
      onPress={openRequest}
    />
  );
});
