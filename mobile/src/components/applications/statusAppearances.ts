import type { Schemas } from "../../api/types";
import type { IconName, Tone } from "../../design-system";

export const APPLICATION_STATUS_APPEARANCES: Record<
  Schemas["ApplicationStatus"],
  { tone: Tone; icon: IconName }
> = {
  applied: { tone: "info", icon: "paper-plane" },
  interview: { tone: "accent", icon: "calendar" },
  accepted: { tone: "success", icon: "checkmark-circle" },
  rejected: { tone: "secondary", icon: "close-circle" },
  withdrawn: { tone: "secondary", icon: "arrow-undo" },
};
