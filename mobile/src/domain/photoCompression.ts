import { LIMITS } from "../api/constants";
import type { Bitmap, Size } from "../device/photos";

/** Descending, from the quality at which the server stores a photo: more would only cost mobile data. */
const JPEG_QUALITIES = [0.9, 0.85, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3, 0.2, 0.1];

export interface CompressedPhoto extends Size {
  jpeg: Uint8Array;
}

/**
 * Returns the successive sizes that bring the long side of `source` to `maxSidePixels`; none when it already fits.
 * Android scales bilinearly, which skips pixels beyond a factor of 2 and breaks thin strokes of text,
 * so no step shrinks by more than that.
 */
export function planResizeSteps(source: Size, maxSidePixels: number): Size[] {
  const sourceSide = Math.max(source.width, source.height);
  const steps: Size[] = [];
  for (let side = maxSidePixels; side < sourceSide; side *= 2) {
    const scaleLength = (length: number): number =>
      Math.max(1, Math.round((length * side) / sourceSide));
    steps.unshift({ width: scaleLength(source.width), height: scaleLength(source.height) });
  }
  return steps;
}

async function encodeAtBestQuality(bitmap: Bitmap): Promise<Uint8Array> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await bitmap.encodeJpeg(quality);
    if (jpeg.length < LIMITS.maxPhotoBytes) return jpeg;
  }
  throw new Error(`No JPEG quality gives fewer than ${LIMITS.maxPhotoBytes} bytes.`);
}

/** Releases `source`, and each intermediate bitmap as soon as the next exists. */
export async function compressPhoto(
  source: Bitmap,
  maxSidePixels: number,
): Promise<CompressedPhoto> {
  let bitmap = source;
  try {
    for (const size of planResizeSteps(source, maxSidePixels)) {
      const resizedBitmap = await bitmap.createResizedCopy(size);
      bitmap.release();
      bitmap = resizedBitmap;
    }
    return { width: bitmap.width, height: bitmap.height, jpeg: await encodeAtBestQuality(bitmap) };
  } finally {
    bitmap.release();
  }
}
