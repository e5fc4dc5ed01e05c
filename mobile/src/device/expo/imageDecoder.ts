import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";
import type { Bitmap } from "../photos";

/** Reads the temporary file at `uri`, then deletes it. */
type FileConsumer = (uri: string) => Promise<Uint8Array>;

async function renderBitmap(
  context: ImageManipulatorContext,
  consumeFile: FileConsumer,
): Promise<Bitmap> {
  const image = await context.renderAsync().finally(() => context.release());
  return {
    width: image.width,
    height: image.height,
    createResizedCopy: (size) =>
      renderBitmap(ImageManipulator.manipulate(image).resize(size), consumeFile),
    async encodeJpeg(quality) {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return consumeFile(uri);
    },
    release: () => image.release(),
  };
}

/** The system's decoder reads JPEG, PNG, WebP and HEIC, and applies the EXIF orientation. */
export async function decodeImageFile(uri: string, consumeFile: FileConsumer): Promise<Bitmap> {
  return renderBitmap(ImageManipulator.manipulate(uri), consumeFile);
}
