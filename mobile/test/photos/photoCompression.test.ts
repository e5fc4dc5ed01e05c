import fc from "fast-check";
import { compressPhoto, planResizeSteps } from "../../src/domain/photoCompression";

const MAX_SIDE_PIXELS = 1600;
const sideArbitrary = fc.integer({ min: 1, max: 16_000 });
const oversizedArbitrary = fc
  .record({ width: sideArbitrary, height: sideArbitrary })
  .filter((size) => getLongSide(size) > MAX_SIDE_PIXELS);

function getLongSide({ width, height }) {
  return Math.max(width, height);
}

/** `liveBitmaps` holds the bitmaps that have not been released. */
function createBitmap(size, getByteCount, liveBitmaps = new Set()) {
  const bitmap = {
    ...size,
    createResizedCopy: async (nextSize) => createBitmap(nextSize, getByteCount, liveBitmaps),
    encodeJpeg: async (quality) => new Uint8Array(getByteCount(quality)),
    release: () => liveBitmaps.delete(bitmap),
  };
  liveBitmaps.add(bitmap);
  return bitmap;
}

describe("planResizeSteps", () => {
  it.each([
    [640, 480],
    [1200, 1600],
  ])("leaves %i × %i unchanged", (width, height) => {
    expect(planResizeSteps({ width, height }, MAX_SIDE_PIXELS)).toEqual([]);
  });

  it("keeps the proportions of a portrait photo", () => {
    expect(planResizeSteps({ width: 3000, height: 4000 }, MAX_SIDE_PIXELS).at(-1)).toEqual({
      width: 1200,
      height: 1600,
    });
  });

  it("never gives a side of 0 pixels", () => {
    expect(planResizeSteps({ width: 9000, height: 1 }, MAX_SIDE_PIXELS).at(-1)).toEqual({
      width: 1600,
      height: 1,
    });
  });

  it("ends at a long side of 1,600 pixels", () => {
    const property = fc.property(oversizedArbitrary, (size) => {
      expect(getLongSide(planResizeSteps(size, MAX_SIDE_PIXELS).at(-1))).toBe(1600);
    });
    fc.assert(property, { seed: 4 });
  });

  it("shrinks by a factor between 1 and 2 at each step", () => {
    const property = fc.property(oversizedArbitrary, (size) => {
      const sides = [size, ...planResizeSteps(size, MAX_SIDE_PIXELS)].map(getLongSide);
      const factors = sides.slice(1).map((side, index) => sides[index] / side);
      expect(factors.filter((factor) => factor <= 1 || factor > 2)).toEqual([]);
    });
    fc.assert(property, { seed: 4 });
  });
});

describe("compressPhoto", () => {
  const CAMERA_SIZE = { width: 4000, height: 3000 };

  it("uses the highest quality that is under 1 MB", async () => {
    const getByteCount = (quality) => Math.round(quality * 1_250_000);
    const { jpeg } = await compressPhoto(createBitmap(CAMERA_SIZE, getByteCount), MAX_SIDE_PIXELS);
    expect(jpeg.length).toBe(getByteCount(0.7));
  });

  it("releases every bitmap", async () => {
    const liveBitmaps = new Set();
    await compressPhoto(
      createBitmap(CAMERA_SIZE, () => 1, liveBitmaps),
      MAX_SIDE_PIXELS,
    );
    expect(liveBitmaps.size).toBe(0);
  });

  it("rejects when no quality fits", async () => {
    const bitmap = createBitmap(CAMERA_SIZE, () => 1_000_000);
    await expect(compressPhoto(bitmap, MAX_SIDE_PIXELS)).rejects.toThrow("No JPEG quality");
  });
});
