import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePinStatus, useVerifyPin } from "../../../hooks/pin/usePin";
import { PinPad } from "./PinPad";

interface PinVerificationProps {
  purpose: "unlock" | "verify";
  onVerified: () => void;
}

export function PinVerification({ purpose, onVerified }: PinVerificationProps): ReactElement {
  const { t } = useTranslation();
  const pinStatus = usePinStatus();
  const verification = useVerifyPin();

  function getErrorMessage(): string | undefined {
    if (verification.isError) return t("common.storageFailed");
    if (verification.data === false)
      return t("pin.incorrect", { count: pinStatus?.remainingAttemptCount });
    return undefined;
  }

  function submitPin(pin: string): void {
    verification.mutate(pin, {
      onSuccess(isCorrect) {
        if (isCorrect) onVerified();
      },
    });
  }

  return (
    <PinPad
      title={t(`pin.${purpose}.title`)}
      message={t(`pin.${purpose}.message`)}
      error={getErrorMessage()}
      isBusy={verification.isPending}
      onComplete={submitPin}
    />
  );
}
