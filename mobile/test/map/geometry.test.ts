import { computeDistanceKm } from "../../src/domain/geometry";
import { isNearCameroon } from "../../src/domain/regionBounds";

describe("computeDistanceKm", () => {
  it.each([
    ["latitude", { lat: 4, lng: 11 }, { lat: 5, lng: 11 }, 111.2],
    ["longitude at 60° N", { lat: 60, lng: 11 }, { lat: 60, lng: 12 }, 55.6],
  ])("measures one degree of %s", (_axis, from, to, expectedKm) => {
    expect(computeDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
  });
});

describe("isNearCameroon", () => {
  it.each([
    [true, "Kousséri", 12.08, 15.03],
    [true, "Kribi", 2.94, 9.91],
    [false, "Kano", 12, 8.52],
    [false, "Paris", 48.86, 2.35],
  ])("is %s for %s", (expected, _town, lat, lng) => {
    expect(isNearCameroon({ lat, lng })).toBe(expected);
  });
});
