import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Schemas } from "../../api/types";
import type { QueuedWrite } from "../../offline/queuedWrite";
import { useQueuedWrites } from "../useQueuedWrites";
import { useIsReadOnly } from "../user/useCurrentUser";
import { createRequestDetailQuery } from "./queries";
import { applyStateWrites, buildQueuedRequest } from "./queuedRequest";
import { changeStateWrite, createRequestWrite } from "./writes";

export type RequestDetail = Schemas["RequestDetail"] & {
  /** Set until the server has confirmed the request. */
  creationWrite?: QueuedWrite;
};

export function useRequestDetail(requestId: string): {
  query: UseQueryResult<unknown>;
  request: RequestDetail | undefined;
} {
  const isReadOnly = useIsReadOnly();
  const [creationWrite] = useQueuedWrites(
    createRequestWrite,
    ({ payload }) => payload.id === requestId,
  );
  const stateWrites = useQueuedWrites(changeStateWrite);
  const query = useQuery({ ...createRequestDetailQuery(requestId), enabled: !creationWrite });

  const storedRequest = query.data ?? (creationWrite && buildQueuedRequest(creationWrite));
  if (!storedRequest) return { query, request: undefined };

  const request = applyStateWrites(storedRequest, stateWrites);
  const acceptsWrites = !isReadOnly && creationWrite?.status !== "refused";
  const allowedActions = acceptsWrites ? request.allowedActions : [];
  return { query, request: { ...request, allowedActions, creationWrite } };
}
