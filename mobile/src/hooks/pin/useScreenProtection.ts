import { useEffect } from "react";
import { useDevice } from "../useDevice";

function logFailure(error: unknown): void {
  console.warn("Changing the screen protection failed.", error);
}

export function useScreenProtection(isEnabled: boolean): void {
  const { screenPrivacy } = useDevice();
  useEffect(() => {
    if (!isEnabled) return;
    screenPrivacy.enableProtection().catch(logFailure);
    return () => void screenPrivacy.disableProtection().catch(logFailure);
  }, [isEnabled, screenPrivacy]);
}
