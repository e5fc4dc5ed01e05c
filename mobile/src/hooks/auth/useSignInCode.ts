import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { requestCode, verifyCode } from "../../api/auth";
import type { Schemas } from "../../api/types";
import { useFormatters } from "../../i18n/useFormatters";
import {
  deletePendingSignIn,
  savePendingSignIn,
  type PendingSignIn,
} from "../../store/pendingSignIn";
import { useDevice } from "../useDevice";

/** The mutation's variable is the identifier. */
export function useRequestCode(
  onCodeSent: (pendingSignIn: PendingSignIn) => void,
): UseMutationResult<PendingSignIn, Error, string> {
  const { language } = useFormatters();
  const { secureStorage } = useDevice();
  return useMutation({
    async mutationFn(identifier) {
      await requestCode({ identifier, language });
      const pendingSignIn = { identifier, codeSentAt: Date.now() };
      await savePendingSignIn(secureStorage, pendingSignIn);
      return pendingSignIn;
    },
    onSuccess: onCodeSent,
  });
}

/** The mutation's variable is the code. The sign-in form has obtained consent before any code is sent. */
export function useVerifyCode(
  identifier: string,
  onVerified: (session: Schemas["Session"]) => Promise<void>,
): UseMutationResult<void, Error, string> {
  const { language } = useFormatters();
  const { secureStorage } = useDevice();
  return useMutation({
    async mutationFn(code) {
      const session = await verifyCode({ identifier, code, language, privacyConsent: true });
      await deletePendingSignIn(secureStorage);
      await onVerified(session);
    },
  });
}
