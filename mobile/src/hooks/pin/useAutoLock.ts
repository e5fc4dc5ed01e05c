import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { isSystemActivityOpen } from "../../device/systemActivity";

const BACKGROUND_TIMEOUT_MS = 60_000;
/** Bounded, so that a phone left on the camera or the share sheet still locks. */
const SYSTEM_ACTIVITY_TIMEOUT_MS = 15 * 60_000;

/** `covered`: in the background, where it is not yet known whether the timeout will elapse. */
type LockState = "locked" | "covered" | "unlocked";

interface AutoLock {
  lockState: LockState;
  unlockApp: () => void;
}

/** With `isEnabled`, starts locked and locks again when the app returns after the timeout. */
export function useAutoLock(isEnabled: boolean): AutoLock {
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    let backgroundPeriod: { startedAt: number; timeoutMs: number } | null = null;
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") {
        const timeoutMs = isSystemActivityOpen()
          ? SYSTEM_ACTIVITY_TIMEOUT_MS
          : BACKGROUND_TIMEOUT_MS;
        backgroundPeriod ??= { startedAt: Date.now(), timeoutMs };
      } else if (appState === "active" && backgroundPeriod) {
        const elapsedMs = Date.now() - backgroundPeriod.startedAt;
        // A negative value means that the phone's clock was set back.
        if (elapsedMs >= backgroundPeriod.timeoutMs || elapsedMs < 0) setIsLocked(true);
        backgroundPeriod = null;
      }
      setIsInBackground(backgroundPeriod !== null);
    });
    return () => subscription.remove();
  }, [isEnabled]);

  const unlockApp = (): void => setIsLocked(false);
  if (isLocked) return { lockState: "locked", unlockApp };
  return { lockState: isEnabled && isInBackground ? "covered" : "unlocked", unlockApp };
}
