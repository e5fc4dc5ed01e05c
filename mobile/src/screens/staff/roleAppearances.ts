import type { Schemas } from "../../api/types";
import type { Appearance } from "../../components/appearances";

export const STAFF_ROLE_APPEARANCES: Record<Schemas["StaffRole"], Appearance> = {
  advisor: { tone: "info", icon: "chatbubbles" },
  coordinator: { tone: "violet", icon: "shield-checkmark" },
};
