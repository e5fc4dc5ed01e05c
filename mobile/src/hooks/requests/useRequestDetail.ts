import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { getErrorCode } from "../../api/errors";
import type { Schemas } from "../../api/types";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { useQueuedWrites } from "../useQueuedWrites";
import { useIsReadOnly } from "../user/useCurrentUser";
import { createRequestDetailQuery } from "./queries";
import { applyStateWrites, buildQueuedRequest } from "./queuedRequest";
import { hasPendingWrite, useRequestWrites } from "./useRequestWrites";
import { changeStateWrite, createRequestWrite, recordCallWrite, sendMessageWrite } from "./writes";

export type RequestDetail = Schemas["RequestDetail"] & {
  /** Set until the server has confirmed the request. */
  creationWrite?: QueuedWrite;
};

type RequestAction = RequestDetail["allowedActions"][number];

interface RequestDetailState {
  query: UseQueryResult<unknown>;
  request: RequestDetail | undefined;
  /** True when the server denies access, as after a reassignment; `request` is then undefined. */
  isUnavailable: boolean;
}

/** True from a `not_found` response until the next success, whatever other errors occur between them. */
function useIsNotFound({ error, isSuccess }: UseQueryResult<unknown>): boolean {
  const [wasNotFound, setWasNotFound] = useState(false);
  const isNotFound = getErrorCode(error) === "not_found" || (wasNotFound && !isSuccess);
  if (isNotFound !== wasNotFound) setWasNotFound(isNotFound);
  return isNotFound;
}

function isBlockedByPendingWrite(action: RequestAction, writes: QueuedWrite[]): boolean {
  // The message will reopen the request, after which the server refuses to close it.
  if (action === "close") return hasPendingWrite(writes, sendMessageWrite);
  return action === "record_call" && hasPendingWrite(writes, recordCallWrite);
}

export function useRequestDetail(requestId: string): RequestDetailState {
  const isReadOnly = useIsReadOnly();
  const [creationWrite] = useQueuedWrites(
    createRequestWrite,
    ({ payload }) => payload.id === requestId,
  );
  const stateWrites = useQueuedWrites(changeStateWrite);
  const requestWrites = useRequestWrites(requestId);
  const query = useQuery({ ...createRequestDetailQuery(requestId), enabled: !creationWrite });
  const isUnavailable = useIsNotFound(query);

  const storedRequest = query.data ?? (creationWrite && buildQueuedRequest(creationWrite));
  if (!storedRequest || isUnavailable) return { query, request: undefined, isUnavailable };

  const request = applyStateWrites(storedRequest, stateWrites);
  const acceptsWrites = !isReadOnly && creationWrite?.status !== "refused";
  const allowedActions = request.allowedActions.filter(
    (action) => acceptsWrites && !isBlockedByPendingWrite(action, requestWrites),
  );
  return { query, request: { ...request, allowedActions, creationWrite }, isUnavailable };
}
