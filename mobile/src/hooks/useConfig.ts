import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { use } from "react";
import { getConfig, getConfigAnonymously } from "../api/config";
import type { Schemas } from "../api/types";
import { createCachedQuery } from "../offline/cachedQuery";
import { SessionContext } from "./useSession";

const configQuery = createCachedQuery(["config"], getConfig);
const anonymousConfigQuery = { ...configQuery, queryFn: getConfigAnonymously };

/** Works with or without a session; with one, the result is also available offline. */
export function useConfig(): UseQueryResult<Schemas["Config"]> {
  return useQuery(use(SessionContext) ? configQuery : anonymousConfigQuery);
}
