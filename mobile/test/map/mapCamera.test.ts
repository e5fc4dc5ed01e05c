import { createSquareBounds } from "../../src/domain/geometry";
import { panToUncoverPoint, zoomBounds } from "../../src/domain/mapCamera";

const BOUNDS = createSquareBounds({ lat: 6, lng: 12 }, 8);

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
