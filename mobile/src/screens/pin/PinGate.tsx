import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SheetsHiddenContext } from "../../design-system";
import { useAutoLock } from "../../hooks/pin/useAutoLock";
import { usePinStatus } from "../../hooks/pin/usePin";
import { useScreenProtection } from "../../hooks/pin/useScreenProtection";
import { useDevice } from "../../hooks/useDevice";
import { useSession } from "../../hooks/useSession";
import { requireSignIn } from "../../session/sessionLifecycle";
import { deletePin, type PinStatus } from "../../store/pinStorage";
import { LockScreen } from "./LockScreen";

function PinLock({
  pinStatus,
  children,
}: {
  pinStatus: PinStatus;
  children: ReactNode;
}): ReactElement {
  const adapters = useDevice();
  const { userId } = useSession();
  const { lockState, unlockApp } = useAutoLock(pinStatus.hasPin);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!pinStatus.hasPin);
  const isContentHidden = lockState !== "unlocked";
  useScreenProtection(pinStatus.hasPin);

  const resetPin = useCallback(async () => {
    // In this order, an interruption cannot leave stored credentials without their PIN.
    await requireSignIn(adapters, "expired");
    await deletePin(adapters.secureStorage, userId);
  }, [adapters, userId]);

  useEffect(() => {
    if (pinStatus.remainingAttemptCount === 0) void resetPin();
  }, [pinStatus.remainingAttemptCount, resetPin]);

  function handleUnlock(): void {
    setHasBeenUnlocked(true);
    unlockApp();
  }

  return (
    <>
      {/* Not collapsable, or the style change would move the native children to another parent view. */}
      <View
        collapsable={false}
        aria-hidden={isContentHidden}
        style={[styles.content, isContentHidden && styles.hidden]}
      >
        <SheetsHiddenContext value={lockState === "locked"}>
          {hasBeenUnlocked && children}
        </SheetsHiddenContext>
      </View>
      {lockState === "locked" && (
        <LockScreen onUnlock={handleUnlock} onReset={() => void resetPin()} />
      )}
    </>
  );
}

/** Mounts `children` at the first unlock and keeps them mounted, so later locks preserve navigation and input. */
export function PinGate({ children }: { children: ReactNode }): ReactElement | null {
  const pinStatus = usePinStatus();
  return pinStatus ? <PinLock pinStatus={pinStatus}>{children}</PinLock> : null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
});
