import { expect, it } from "vitest";
import rows from "../../src/modules/geocoding/data/gazetteer.json" with { type: "json" };
import { geocodeAddress } from "../../src/modules/geocoding/geocodeAddress.ts";

function formatLocality({ neighbourhood, town, region }) {
  return [neighbourhood, town, region].filter(Boolean).join(", ");
}

function summariseResult(address) {
  const { isCertain, items } = geocodeAddress(address);
  return { isCertain, localities: items.map(formatLocality) };
}

it.each([
  ["Carrefour Mvog-Mbi, Yaounde", "Mvog-Mbi, Yaoundé, centre"],
  ["mvogmbi yde", "Mvog-Mbi, Yaoundé, centre"],
  ["BP 4077 DOUALA", "Douala, littoral"],
  ["à Douala 5e", "Douala, littoral"],
  ["Yaoundé1er", "Yaoundé, centre"],
  ["📍Akwa | Douala", "Akwa, Douala, littoral"],
  ["Garoua", "Garoua, north"],
  ["Garoua Boulai", "Garoua-Boulaï, east"],
  ["Marché Mokolo, Yaoundé", "Mokolo, Yaoundé, centre"],
  ["Douala - Bali", "Bali, Douala, littoral"],
  ["Lieu d'affectation : Akwa, Douala, Cameroun", "Akwa, Douala, littoral"],
  ["Akwa Nord, Douala", "Akwa Nord, Douala, littoral"],
  ["Stade Omnisport, Bafoussam", "Bafoussam, west"],
  ["Mairie de Sa'a", "Sa’a, centre"],
])("is certain that %s is %s", (address, expectedLocality) => {
  expect(summariseResult(address)).toEqual({ isCertain: true, localities: [expectedLocality] });
});

it.each([
  ["a misspelt town", "Bafousam", ["Bafoussam, west"]],
  ["a misspelt two-word town", "Garoua Boulay", ["Garoua-Boulaï, east"]],
  ["a neighbourhood of a misspelt town", "Mokolo, Yaoundee", ["Mokolo, Yaoundé, centre"]],
  [
    "a misspelt neighbourhood",
    "Bonamousadi, Douala",
    ["Bonamoussadi, Douala, littoral", "Douala, littoral"],
  ],
  ["a neighbourhood without its town", "Rond-point Bastos", ["Bastos, Yaoundé, centre"]],
  ["a name with two meanings", "Mokolo", ["Mokolo, far_north", "Mokolo, Yaoundé, centre"]],
  ["two towns", "Route de Kribi, Edéa", ["Edéa, littoral", "Kribi, south"]],
  ["an unfinished name", "Gare, Ngaoun", ["Ngaoundéré, adamawa", "Ngaoundal, adamawa"]],
])("offers a choice for %s", (_description, address, expectedLocalities) => {
  expect(summariseResult(address)).toEqual({ isCertain: false, localities: expectedLocalities });
});

it.each([
  "",
  "?!",
  "Derrière la grande pharmacie",
  "12 rue de Rivoli, Paris",
  "Mango Street, Lagos",
  "Poste de police",
])("returns nothing for the unknown address %j", (address) => {
  expect(geocodeAddress(address)).toEqual({ isCertain: false, items: [] });
});

it("ranks every row first for its own name", () => {
  const firstResults = rows.map(
    ({ neighbourhood, town }) => summariseResult(`${neighbourhood ?? ""} ${town}`).localities[0],
  );
  expect(firstResults).toEqual(rows.map(formatLocality));
});
