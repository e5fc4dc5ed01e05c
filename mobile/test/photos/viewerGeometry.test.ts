import {
  clampToFrame,
  fitInFrame,
  getSwipeStep,
  IDENTITY_TRANSFORM,
  rotateSize,
  zoomAroundPoint,
} from "../../src/screens/photos/viewerGeometry";

const FRAME = { width: 360, height: 600 };

describe("viewer geometry", () => {
  it("fits a landscape photo again after a quarter turn", () => {
    const size = fitInFrame(rotateSize({ width: 1600, height: 1200 }, 1), FRAME);
    expect(size).toEqual({ width: 360, height: 480 });
  });

  it("keeps the pixel under the fingers fixed while zooming", () => {
    const transform = zoomAroundPoint(IDENTITY_TRANSFORM, 2, { x: 100, y: -40 });
    expect(transform).toEqual({ scale: 2, x: -100, y: 40 });
  });

  it.each([
    [0.5, 1],
    [50, 6],
  ])("limits a zoom factor of %d to scale %d", (factor, expectedScale) => {
    expect(zoomAroundPoint(IDENTITY_TRANSFORM, factor, { x: 0, y: 0 }).scale).toBe(expectedScale);
  });

  it("stops a pan at the photo's edge", () => {
    const transform = clampToFrame(
      { scale: 2, x: -500, y: 80 },
      { width: 360, height: 270 },
      FRAME,
    );
    expect(transform).toEqual({ scale: 2, x: -180, y: 0 });
  });

  it.each([
    ["a long drag to the left", -120, 0, 1],
    ["a fling to the right", 20, 900, -1],
    ["a short, slow drag", -30, -50, 0],
  ])("reads %s as a step", (_description, translationX, velocityX, expectedStep) => {
    expect(getSwipeStep(translationX, velocityX)).toBe(expectedStep);
  });
});
