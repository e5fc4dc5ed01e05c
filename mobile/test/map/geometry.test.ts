import { parseCoordinate } from "../../src/domain/coordinateText";
import { computeDistanceKm, createSquareBounds } from "../../src/domain/geometry";
import { panToUncoverPoint, zoomBounds } from "../../src/domain/mapCamera";
import { isNearCameroon } from "../../src/domain/regionBounds";

const BOUNDS = createSquareBounds({ lat: 6, lng: 12 }, 8);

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

describe("zoomBounds", () => {
  it("halves the spans for one level", () => {
    expect(zoomBounds(BOUNDS, 1)).toEqual(createSquareBounds(BOUNDS.centre, 4));
  });

  it("stops zooming out at 30 degrees", () => {
    expect(zoomBounds(BOUNDS, -10).lngSpan).toBe(30);
  });
});

describe("panToUncoverPoint", () => {
  it("returns null for a point above the covered part", () => {
    expect(panToUncoverPoint(BOUNDS, { lat: 9, lng: 12 }, 0.75)).toBeNull();
  });

  it("moves a covered point to the top edge of the covered part", () => {
    expect(panToUncoverPoint(BOUNDS, { lat: 3, lng: 10 }, 0.75).centre).toEqual({
      lat: 1,
      lng: 12,
    });
  });
});

describe("parseCoordinate", () => {
  it.each([
    ["3.848", 3.848],
    [" 3,848 ", 3.848],
    ["3,", 3],
    ["-1", -1],
  ])("reads %j as %d", (text, expected) => {
    expect(parseCoordinate(text, 90)).toBe(expected);
  });

  it.each(["", ",", "3,8,4", "1e1", "north", "90.1"])("returns null for %j", (text) => {
    expect(parseCoordinate(text, 90)).toBeNull();
  });
});
