import sharp, { type Sharp } from "sharp";
import { LIMITS } from "../../domain/limits.ts";
import { ApiError } from "../../http/errors.ts";
import type { PhotoSize } from "./schemas.ts";

const MAX_INPUT_PIXELS = 25_000_000;
const THUMBNAIL_SIDE_PIXELS = 320;
const THUMBNAIL_QUALITY = 70;
/** Descending; the first whose output fits is used. */
const JPEG_QUALITIES = [90, 80, 70, 50, 30, 15];

export interface ProcessedImage {
  contents: Record<PhotoSize, Buffer>;
  width: number;
  height: number;
}

/** Checked before sharp sees the bytes, so its SVG, HEIF, GIF and TIFF parsers never run on an upload. */
function hasAcceptedSignature(content: Buffer): boolean {
  const header = content.toString("latin1", 0, 12);
  const isJpeg = header.startsWith("\xff\xd8\xff");
  const isPng = header.startsWith("\x89PNG\r\n\x1a\n");
  const isWebp = header.startsWith("RIFF") && header.endsWith("WEBP");
  return isJpeg || isPng || isWebp;
}

function shrinkToFit(image: Sharp, maxSidePixels: number): Sharp {
  return image.resize(maxSidePixels, maxSidePixels, { fit: "inside", withoutEnlargement: true });
}

/** Decodes every pixel, which detects truncation. The result is upright and holds no metadata. */
async function decodeImage(content: Buffer): Promise<Sharp> {
  try {
    const image = sharp(content, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true });
    const { data, info } = await shrinkToFit(image, LIMITS.maxPhotoSidePixels)
      .flatten({ background: "white" })
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    return sharp(data, { raw: { width, height, channels } });
  } catch (cause) {
    throw new ApiError(
      "invalid_image",
      `The image is truncated, corrupt or larger than ${MAX_INPUT_PIXELS} pixels.`,
      { cause },
    );
  }
}

async function encodeWithinSizeLimit(image: Sharp): Promise<Buffer> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await image.clone().jpeg({ quality }).toBuffer();
    if (jpeg.length < LIMITS.maxPhotoBytes) return jpeg;
  }
  throw new ApiError(
    "payload_too_large",
    `The image cannot be encoded in under ${LIMITS.maxPhotoBytes} bytes.`,
  );
}

/** Validates an upload by its content and re-encodes it as a JPEG and a thumbnail. */
export async function processImage(content: Buffer): Promise<ProcessedImage> {
  if (!hasAcceptedSignature(content)) {
    throw new ApiError("invalid_image", "The content is not a JPEG, PNG or WebP image.");
  }
  const image = await decodeImage(content);
  const { width, height } = await image.metadata();
  const full = await encodeWithinSizeLimit(image);
  const thumbnail = await shrinkToFit(image.clone(), THUMBNAIL_SIDE_PIXELS)
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
  return { contents: { full, thumbnail }, width, height };
}
