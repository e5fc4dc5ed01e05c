import type { ReactElement } from "react";
import type { Schemas } from "../../api/types";

export function ApplyAction(_props: {
  opportunity: Schemas["OpportunityCard"];
  /** Epoch milliseconds of the last call, e-mail or link opened from the detail screen. */ contactOpenedAt:
    number | null;
}): ReactElement | null {
  return null;
}
