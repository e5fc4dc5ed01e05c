import fc from "fast-check";
import {
  clusterPins,
  computeExpansionBounds,
  computeVisibleClusters,
  getDegreesPerPixel,
  MARKER_SPACING_PIXELS,
  MAX_MARKER_COUNT,
} from "../../src/domain/clustering";
import { containsPoint, createSquareBounds } from "../../src/domain/geometry";

const YAOUNDE = { lat: 3.848, lng: 11.502 };
const ZOOM_LEVELS = Array.from({ length: 85 }, (_, index) => index / 4);

fc.configureGlobal({ seed: 237 });

// Mixes the scales of a country, a city and a street with identical coordinates.
const pinsArbitrary = fc
  .array(fc.tuple(fc.constantFrom(0, 0.001, 0.1, 5), fc.nat(1000), fc.nat(1000)), {
    minLength: 1,
    maxLength: 80,
    size: "max",
  })
  .map((tuples) =>
    tuples.map(([spanDegrees, latStep, lngStep], id) => ({
      id,
      lat: YAOUNDE.lat + (spanDegrees * latStep) / 1000,
      lng: YAOUNDE.lng + (spanDegrees * lngStep) / 1000,
    })),
  );

function listPinIds(clusters) {
  return clusters
    .flatMap((cluster) => cluster.pins.map((pin) => pin.id))
    .sort((first, second) => first - second);
}

describe("clusterPins", () => {
  it("puts every pin in exactly one cluster at every zoom", () => {
    fc.assert(
      fc.property(pinsArbitrary, (pins) => {
        const expectedIds = pins.map((pin) => pin.id);
        for (const zoom of ZOOM_LEVELS)
          expect(listPinIds(clusterPins(pins, zoom))).toEqual(expectedIds);
      }),
    );
  });

  it("keeps clusters one marker spacing apart", () => {
    fc.assert(
      fc.property(pinsArbitrary, fc.constantFrom(...ZOOM_LEVELS), (pins, zoom) => {
        const clusters = clusterPins(pins, zoom);
        const distances = clusters.flatMap((first, index) =>
          clusters
            .slice(index + 1)
            .map((second) => Math.hypot(first.lat - second.lat, first.lng - second.lng)),
        );
        expect(Math.min(...distances)).toBeGreaterThanOrEqual(
          MARKER_SPACING_PIXELS * getDegreesPerPixel(zoom),
        );
      }),
    );
  });

  it.each([
    [6, 1],
    [14, 2],
  ])("groups two neighbourhoods at zoom %d into %d cluster(s)", (zoom, expectedCount) => {
    expect(clusterPins([YAOUNDE, { lat: 3.893, lng: 11.51 }], zoom)).toHaveLength(expectedCount);
  });
});

describe("computeVisibleClusters", () => {
  it("includes every pin that is inside the bounds", () => {
    fc.assert(
      fc.property(pinsArbitrary, fc.constantFrom(0.001, 0.05, 1, 8), (pins, spanDegrees) => {
        const bounds = createSquareBounds(pins[0], spanDegrees);
        const expectedIds = pins.filter((pin) => containsPoint(bounds, pin)).map((pin) => pin.id);
        expect(listPinIds(computeVisibleClusters(pins, bounds, 360))).toEqual(
          expect.arrayContaining(expectedIds),
        );
      }),
    );
  });

  it("omits a cluster that is far outside the bounds", () => {
    expect(
      computeVisibleClusters([{ lat: 10.59, lng: 14.32 }], createSquareBounds(YAOUNDE, 1), 360),
    ).toEqual([]);
  });

  it("stays within the marker limit on a tablet, without losing a pin", () => {
    const pins = Array.from({ length: 10_000 }, (_, id) => ({
      id,
      lat: 3 + (id % 100) / 100,
      lng: 11 + Math.floor(id / 100) / 100,
    }));
    const clusters = computeVisibleClusters(
      pins,
      createSquareBounds({ lat: 3.5, lng: 11.5 }, 1),
      1200,
    );
    expect(clusters.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
    expect(listPinIds(clusters)).toHaveLength(pins.length);
  });
});

describe("computeExpansionBounds", () => {
  it("returns null for identical coordinates", () => {
    expect(computeExpansionBounds([YAOUNDE, YAOUNDE, YAOUNDE])).toBeNull();
  });

  it("returns bounds that split the cluster on the smallest phone", () => {
    fc.assert(
      fc.property(pinsArbitrary, (pins) => {
        const bounds = computeExpansionBounds(pins);
        fc.pre(bounds !== null);
        const visibleBounds = createSquareBounds(
          bounds.centre,
          Math.max(bounds.latSpan, bounds.lngSpan),
        );
        expect(computeVisibleClusters(pins, visibleBounds, 320).length).toBeGreaterThan(1);
      }),
    );
  });
});
