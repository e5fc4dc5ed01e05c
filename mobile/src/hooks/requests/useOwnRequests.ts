import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Schemas } from "../../api/types";
import { isRequestOpen } from "../../domain/requestState";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { useQueuedWrites } from "../useQueuedWrites";
import { ownRequestsQuery } from "./queries";
import { applyReadMarkers, applyStateWrites, buildQueuedRequest } from "./queuedRequest";
import { changeStateWrite, createRequestWrite, markReadWrite } from "./writes";

export type OwnRequest = Schemas["RequestSummary"] & {
  /** Set until the server has confirmed the request. */
  creationWrite?: QueuedWrite;
};

interface OwnRequests {
  query: UseQueryResult<unknown>;
  /** Queued and refused requests first, then by latest update. */
  requests: OwnRequest[];
  /** Includes queued requests and excludes refused ones. */
  openCount: number;
}

export function useOwnRequests(): OwnRequests {
  const query = useQuery(ownRequestsQuery);
  const creationWrites = useQueuedWrites(createRequestWrite);
  const stateWrites = useQueuedWrites(changeStateWrite);
  const markerWrites = useQueuedWrites(markReadWrite);

  const confirmedRequests = (query.data?.items ?? []).map((request) =>
    applyStateWrites(applyReadMarkers(request, markerWrites), stateWrites),
  );
  const queuedRequests = creationWrites
    .filter(({ payload }) => !confirmedRequests.some(({ id }) => id === payload.id))
    .map((creationWrite) => ({ ...buildQueuedRequest(creationWrite), creationWrite }))
    .reverse();

  const requests: OwnRequest[] = [...queuedRequests, ...confirmedRequests];
  const openRequests = requests.filter(
    (request) => isRequestOpen(request) && request.creationWrite?.status !== "refused",
  );
  return { query, requests, openCount: openRequests.length };
}
