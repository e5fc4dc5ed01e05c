import type { Coordinates } from "../domain/geometry";

/** `denied`: the app has no permission. `disabled`: location is off for the whole phone. */
export type PositionResult =
  { status: "found"; position: Coordinates } | { status: "denied" | "disabled" | "unavailable" };

export interface LocationAdapter {
  /** Asks for permission if needed. Never rejects: a timeout or an error gives `unavailable`. */
  requestPosition(): Promise<PositionResult>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
}
