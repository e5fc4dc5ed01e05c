import { useMemo } from "react";
import type { Schemas } from "../../api/types";
import { useFormatters } from "../../i18n/useFormatters";
import { useCatalog } from "./useCatalog";

interface CatalogLabels {
  /** Returns a custom skill as it was typed. */
  getSkillLabel: (skill: string) => string;
  getSectorLabel: (sectorId: string) => string;
}

/** `electrical_wiring` becomes "Electrical wiring". */
function formatIdAsLabel(id: string): string {
  return id.charAt(0).toUpperCase() + id.slice(1).replaceAll("_", " ");
}

/** Labels in the current language. Until the catalog has loaded once, they are derived from the ids. */
export function useCatalogLabels(): CatalogLabels {
  const { data: catalog } = useCatalog();
  const { pickText } = useFormatters();
  return useMemo(() => {
    function getLabel(entries: Schemas["Sector" | "Skill"][] | undefined, id: string): string {
      if (!entries) return formatIdAsLabel(id);
      const entry = entries.find((candidate) => candidate.id === id);
      return entry ? pickText(entry.labelFr, entry.labelEn) : id;
    }
    return {
      getSkillLabel: (skill) => getLabel(catalog?.skills, skill),
      getSectorLabel: (sectorId) => getLabel(catalog?.sectors, sectorId),
    };
  }, [catalog, pickText]);
}
