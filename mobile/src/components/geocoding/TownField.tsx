import type { ReactElement } from "react";
import type { Schemas } from "../../api/types";

export function TownField(_props: {
  label: string;
  value: string;
  region: Schemas["Region"] | null;
  onChange: (town: string) => void;
  error?: string;
}): ReactElement | null {
  return null;
}
