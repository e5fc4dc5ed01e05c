import { useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";
import { showToast } from "../../design-system";
import { i18n } from "../../i18n";
import { loadPinStatus, savePin, verifyPin, type PinStatus } from "../../store/pinStorage";
import { useDevice } from "../useDevice";
import { useSession } from "../useSession";

const PIN_STATUS_KEY = ["pinStatus"];

/** Returns undefined until the secure storage is read. A read failure goes to the error boundary. */
export function usePinStatus(): PinStatus | undefined {
  const { secureStorage } = useDevice();
  const { userId } = useSession();
  return useQuery({
    queryKey: PIN_STATUS_KEY,
    queryFn: () => loadPinStatus(secureStorage, userId),
    staleTime: Infinity,
    throwOnError: true,
  }).data;
}

/** The mutation's variable is the new PIN, or null for none. */
export function useSavePin(): UseMutationResult<void, Error, string | null> {
  const { secureStorage } = useDevice();
  const { userId, queryClient } = useSession();
  return useMutation({
    mutationFn: (pin) => savePin(secureStorage, userId, pin),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PIN_STATUS_KEY }),
    onError: () => showToast({ kind: "error", message: i18n.t("common.storageFailed") }),
  });
}

/** The mutation's result is true for the correct PIN. */
export function useVerifyPin(): UseMutationResult<boolean, Error, string> {
  const { secureStorage } = useDevice();
  const { userId, queryClient } = useSession();
  return useMutation({
    mutationFn: (pin) => verifyPin(secureStorage, userId, pin),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PIN_STATUS_KEY }),
  });
}
