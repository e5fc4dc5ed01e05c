import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { loadPendingSignIn, type PendingSignIn } from "../../store/pendingSignIn";
import { useDevice } from "../useDevice";

export function usePendingSignIn(): UseQueryResult<PendingSignIn | null> {
  const { secureStorage } = useDevice();
  return useQuery({
    queryKey: ["pendingSignIn"],
    queryFn: () => loadPendingSignIn(secureStorage),
    staleTime: Infinity,
    gcTime: 0,
  });
}
