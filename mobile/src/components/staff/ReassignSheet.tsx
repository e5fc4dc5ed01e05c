import type { ReactElement } from "react";
import type { Schemas } from "../../api/types";

export function ReassignSheet(_props: {
  requestId: string;
  theme: Schemas["Theme"];
  advisorId: string | null;
  isVisible: boolean;
  onClose: () => void;
}): ReactElement | null {
  return null;
}
