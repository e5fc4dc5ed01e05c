import { useState } from "react";
import type { PositionResult } from "../../device/location";
import { isNearCameroon } from "../../domain/regionBounds";
import { useDevice } from "../useDevice";

export interface NearMe {
  state: PositionResult | { status: "idle" | "locating" | "abroad" };
  locateUser: () => void;
  /** Also cancels a request in progress, and dismisses a failure. */
  clearPosition: () => void;
  openSettings: () => void;
}

/** The position is held in this state only: it is never stored or sent. */
export function useNearMe(): NearMe {
  const { location } = useDevice();
  const [state, setState] = useState<NearMe["state"]>({ status: "idle" });

  async function requestPosition(): Promise<void> {
    setState({ status: "locating" });
    const result = await location.requestPosition();
    const isAbroad = result.status === "found" && !isNearCameroon(result.position);
    const nextState: NearMe["state"] = isAbroad ? { status: "abroad" } : result;
    // `clearPosition` cancels a request in progress.
    setState((currentState) => (currentState.status === "locating" ? nextState : currentState));
  }

  return {
    state,
    locateUser: () => void requestPosition(),
    clearPosition: () => setState({ status: "idle" }),
    openSettings: () => void location.openSettings(),
  };
}
