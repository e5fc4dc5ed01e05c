import { useState } from "react";
import { useDevice } from "../useDevice";
import { useIsOnline } from "../useIsOnline";

export interface MapAvailability {
  status: "available" | "offline" | "unsupported" | "failed";
  reportLoadError: () => void;
  retryLoad: () => void;
}

export function useMapAvailability(): MapAvailability {
  const { map } = useDevice();
  const isOnline = useIsOnline();
  const [hasLoadError, setHasLoadError] = useState(false);

  function getStatus(): MapAvailability["status"] {
    if (!isOnline) return "offline";
    if (!map.isSupported()) return "unsupported";
    return hasLoadError ? "failed" : "available";
  }

  return {
    status: getStatus(),
    reportLoadError: () => setHasLoadError(true),
    retryLoad: () => setHasLoadError(false),
  };
}
