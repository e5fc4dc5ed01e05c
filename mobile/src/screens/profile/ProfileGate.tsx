import type { InitialState } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { ScrollScreen, SkeletonCards } from "../../design-system";
import { usePrefetchCatalog } from "../../hooks/catalog/useCatalog";
import { useProfile } from "../../hooks/profile/useProfile";
import { useSetupStepDraft } from "../../hooks/profile/useSetupStepDraft";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useIsReadOnly } from "../../hooks/user/useCurrentUser";

/** After this time Home opens without the profile; its prompt also leads to the setup. */
const PROFILE_TIMEOUT_MS = 5000;

const SETUP_STATE: InitialState = { routes: [{ name: "Tabs" }, { name: "ProfileSetup" }] };

/** Opens the navigator on profile setup when the account has no profile or the setup was interrupted. */
export function ProfileGate({
  children,
}: {
  /** The navigator reads `initialState` only when it mounts. */
  children: (initialState: InitialState | undefined) => ReactElement;
}): ReactElement {
  const { profile, query } = useProfile();
  const { draft: interruptedStep } = useSetupStepDraft();
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  usePrefetchCatalog();

  const isFirstLoad = profile === undefined && isOnline && query.failureCount === 0;
  // Never returns to true, because that would unmount the navigator.
  const [isWaiting, setIsWaiting] = useState(isFirstLoad);
  if (isWaiting && !isFirstLoad) setIsWaiting(false);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsWaiting(false), PROFILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  if (isWaiting) {
    return (
      <ScrollScreen>
        <SkeletonCards />
      </ScrollScreen>
    );
  }
  const needsSetup = !isReadOnly && (profile === null || interruptedStep !== undefined);
  return children(needsSetup ? SETUP_STATE : undefined);
}
