import type { IconName } from "../../design-system";

const SECTOR_ICONS: Partial<Record<string, IconName>> = {
  trade: "storefront-outline",
  agriculture: "leaf-outline",
  livestock: "fish-outline",
  construction: "hammer-outline",
  transport: "bus-outline",
  hospitality: "restaurant-outline",
  fashion: "shirt-outline",
  beauty: "cut-outline",
  mechanics: "build-outline",
  food_processing: "nutrition-outline",
  home_services: "home-outline",
  crafts: "color-palette-outline",
  industry: "cog-outline",
  energy: "sunny-outline",
  security: "shield-outline",
  office: "documents-outline",
  finance: "cash-outline",
  health: "medkit-outline",
  education: "book-outline",
  digital: "laptop-outline",
};

/** A sector that the server added after this release gets a generic icon. */
export function getSectorIcon(sectorId: string): IconName {
  return SECTOR_ICONS[sectorId] ?? "briefcase-outline";
}
