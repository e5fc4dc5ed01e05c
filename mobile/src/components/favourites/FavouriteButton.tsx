import type { ReactElement } from "react";
import type { Schemas } from "../../api/types";

export function FavouriteButton(_props: {
  opportunity: Schemas["OpportunityCard"];
  variant: "plain" | "circle";
}): ReactElement | null {
  return null;
}
