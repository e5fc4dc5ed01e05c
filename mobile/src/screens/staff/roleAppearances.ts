import type { Schemas } from "../../api/types";
import type { IconName, Tone } from "../../design-system";

export const STAFF_ROLE_APPEARANCES: Record<Schemas["StaffRole"], { tone: Tone; icon: IconName }> =
  {
    advisor: { tone: "info", icon: "chatbubbles" },
    coordinator: { tone: "violet", icon: "shield-checkmark" },
  };
