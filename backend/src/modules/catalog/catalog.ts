import { normaliseSearchText } from "../../domain/text.ts";
import { SECTOR_ROWS, SKILL_ROWS_BY_SECTOR, type EntryRow } from "./entries.ts";

interface CatalogEntry {
  id: string;
  labelFr: string;
  labelEn: string;
  aliases: string[];
}

function buildEntry([id, labelFr, labelEn, ...aliases]: EntryRow): CatalogEntry {
  return { id, labelFr, labelEn, aliases };
}

export const CATALOG = {
  sectors: SECTOR_ROWS.map(buildEntry),
  skills: SECTOR_ROWS.flatMap(([sectorId]) =>
    SKILL_ROWS_BY_SECTOR[sectorId].map((row) => ({ ...buildEntry(row), sectorId })),
  ),
};

function indexEntriesByName(entries: CatalogEntry[]): Map<string, CatalogEntry> {
  const entriesByName = new Map<string, CatalogEntry>();
  for (const entry of entries) {
    for (const name of [entry.id, entry.labelFr, entry.labelEn, ...entry.aliases]) {
      entriesByName.set(normaliseSearchText(name), entry);
    }
  }
  return entriesByName;
}

const sectorsByName = indexEntriesByName(CATALOG.sectors);
const skillsByName = indexEntriesByName(CATALOG.skills);

/** `name` is an id, a label or an alias; case, accents and punctuation are ignored. */
export function findSector(name: string): CatalogEntry | undefined {
  return sectorsByName.get(normaliseSearchText(name));
}

/** `name` is an id, a label or an alias. Returns undefined for a custom skill. */
export function findSkill(name: string): CatalogEntry | undefined {
  return skillsByName.get(normaliseSearchText(name));
}
