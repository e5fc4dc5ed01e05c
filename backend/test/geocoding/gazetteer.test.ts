import { describe, expect, it } from "vitest";
import rows from "../../src/modules/geocoding/data/gazetteer.json" with { type: "json" };
import { TOWNS } from "../../src/modules/geocoding/gazetteer.ts";
import { findRegionsNear } from "../../src/modules/geocoding/regions.ts";

const CAPITALS = {
  adamawa: "Ngaoundéré Banyo Meiganga Tibati Tignère",
  centre: "Yaoundé Akonolinga Bafia Éséka Mbalmayo Mfou Monatélé Nanga-Eboko Ngoumou Ntui",
  east: "Bertoua Abong-Mbang Batouri Yokadouma",
  far_north: "Maroua Kaélé Kousséri Mokolo Mora Yagoua",
  littoral: "Douala Edéa Nkongsamba Yabassi",
  north: "Garoua Guider Poli Tcholliré",
  north_west: "Bamenda Fundong Kumbo Mbengwi Ndop Nkambe Wum",
  south: "Ebolowa Ambam Kribi Sangmélima",
  south_west: "Buea Bangem Kumba Limbe Mamfe Menji Mundemba",
  west: "Bafoussam Bafang Baham Bandjoun Bangangté Dschang Foumban Mbouda",
};

describe("gazetteer", () => {
  it("has every row within 5 km of its region's polygon", () => {
    expect(rows.filter((row) => !findRegionsNear(row).includes(row.region))).toEqual([]);
  });

  it("has every neighbourhood within 0.15 degrees of its town", () => {
    const distantRows = rows.filter((row) => {
      const town = rows.find(({ town, neighbourhood }) => town === row.town && !neighbourhood);
      return Math.hypot(row.lat - town.lat, row.lng - town.lng) > 0.15;
    });
    expect(distantRows).toEqual([]);
  });

  it("has no duplicate row", () => {
    expect(new Set(rows.map((row) => `${row.neighbourhood} ${row.town}`)).size).toBe(rows.length);
  });

  it.each(Object.entries(CAPITALS))(
    "has the regional and divisional capitals of %s",
    (region, towns) => {
      expect(TOWNS).toEqual(
        expect.arrayContaining(towns.split(" ").map((town) => ({ town, region }))),
      );
    },
  );
});

describe("findRegionsNear", () => {
  it("returns one region for a point far from any border", () => {
    expect(findRegionsNear({ lat: 3.848, lng: 11.502 })).toEqual(["centre"]);
  });

  it("returns the containing region before an adjacent one", () => {
    const kekem = rows.find((row) => row.town === "Kekem");
    expect(findRegionsNear(kekem)).toEqual(["west", "littoral"]);
  });

  it.each([
    ["Calabar, Nigeria", 4.95, 8.32],
    ["Yola, Nigeria", 9.2, 12.48],
    ["the sea off Kribi", 2.94, 9.75],
    ["swapped coordinates", 11.502, 3.848],
    ["the North Pole", 90, 180],
  ])("returns no region for %s", (_name, lat, lng) => {
    expect(findRegionsNear({ lat, lng })).toEqual([]);
  });
});
