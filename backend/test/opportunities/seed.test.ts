import { describe, expect, it } from "vitest";
import { buildSeedOpportunities } from "../../dev/seed/opportunities.ts";
import { OPPORTUNITY_TYPES, REGIONS } from "../../src/domain/enums.ts";
import { findSector, findSkill } from "../../src/modules/catalog/catalog.ts";

const rows = buildSeedOpportunities(new Date());
const openRows = rows.filter((row) => row.status === "open");

describe("seed opportunities", () => {
  it("cover every region", () => {
    expect(new Set(openRows.map((row) => row.region))).toEqual(new Set(REGIONS));
  });

  it("cover every type", () => {
    expect(new Set(openRows.map((row) => row.type))).toEqual(new Set(OPPORTUNITY_TYPES));
  });

  it("use only skill ids of the catalog", () => {
    expect(rows.flatMap((row) => row.skills).filter((id) => findSkill(id)?.id !== id)).toEqual([]);
  });

  it("use only sector ids of the catalog", () => {
    expect(rows.flatMap((row) => row.sectors).filter((id) => findSector(id)?.id !== id)).toEqual(
      [],
    );
  });
});
