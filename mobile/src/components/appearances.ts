import type { Schemas } from "../api/types";
import type { IconName, Tone } from "../design-system";

export interface Appearance {
  tone: Tone;
  icon: IconName;
}

export const OPPORTUNITY_TYPE_APPEARANCES: Record<
  Schemas["OpportunityType"],
  Appearance & { outlineIcon: IconName }
> = {
  job: { tone: "info", icon: "briefcase", outlineIcon: "briefcase-outline" },
  internship: { tone: "violet", icon: "id-card", outlineIcon: "id-card-outline" },
  training: { tone: "teal", icon: "school", outlineIcon: "school-outline" },
  entrepreneurship: { tone: "warning", icon: "storefront", outlineIcon: "storefront-outline" },
};

export const THEME_APPEARANCES: Record<Schemas["Theme"], Appearance> = {
  wellbeing: { tone: "danger", icon: "heart" },
  stability: { tone: "teal", icon: "home" },
  soft_skills: { tone: "violet", icon: "people" },
};

export const REQUEST_STATE_APPEARANCES: Record<Schemas["RequestState"], Appearance> = {
  submitted: { tone: "secondary", icon: "paper-plane" },
  assigned: { tone: "info", icon: "person" },
  in_progress: { tone: "accent", icon: "chatbubble-ellipses" },
  resolved: { tone: "success", icon: "checkmark-circle" },
  closed: { tone: "secondary", icon: "lock-closed" },
  cancelled: { tone: "secondary", icon: "close-circle" },
};

export const CATEGORY_ICONS: Record<Schemas["Category"], IconName> = {
  returnee: "home-outline",
  idp: "trail-sign-outline",
  diaspora: "earth-outline",
  expatriate: "airplane-outline",
};
