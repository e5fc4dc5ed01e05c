import {
  buildSkillIndex,
  isNewCustomSkill,
  searchSkills,
  suggestSkills,
} from "../../src/domain/skillSearch";
import { CATALOG } from "../support/api/profile";

const index = buildSkillIndex(CATALOG.skills);

describe("searchSkills", () => {
  it.each([
    ["weld", "welding"],
    ["SOUDURE", "welding"],
    ["electricite", "electrical_wiring"],
    ["bend skin", "moto_taxi"],
    ["bayamsellam", "market_trading"],
    ["camion conduite", "truck_driving"],
  ])("finds %j as %s", (query, expectedId) => {
    expect(searchSkills(index, query)).toEqual([expectedId]);
  });

  it("ranks a prefix match before a match inside a name", () => {
    expect(searchSkills(index, "ta")).toEqual(["tailoring", "moto_taxi"]);
  });

  it("finds nothing for punctuation alone", () => {
    expect(searchSkills(index, " - ")).toEqual([]);
  });
});

describe("isNewCustomSkill", () => {
  it.each([
    ["Pilotage", true],
    ["macon", false],
    ["DRONE", false],
    ["x", false],
    ["x".repeat(41), false],
    ["??", false],
  ])("for %j returns %s", (text, expected) => {
    expect(isNewCustomSkill(index, text, ["Drône"])).toBe(expected);
  });
});

describe("suggestSkills", () => {
  it("alternates between the given sectors", () => {
    expect(suggestSkills(CATALOG, ["trade", "fashion"], [])).toEqual([
      "sales",
      "tailoring",
      "market_trading",
    ]);
  });

  it("omits selected skills", () => {
    expect(suggestSkills(CATALOG, ["trade"], ["sales"])).toEqual(["market_trading"]);
  });

  it("starts with the first skill of every sector when no sector is given", () => {
    expect(suggestSkills(CATALOG, [], []).slice(0, 4)).toEqual([
      "sales",
      "welding",
      "driving",
      "tailoring",
    ]);
  });
});
