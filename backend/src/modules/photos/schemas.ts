import { z } from "zod";
import { uuidSchema } from "../../http/schemas.ts";

export const PHOTO_SIZES = ["full", "thumbnail"] as const;
const photoSizeSchema = z.enum(PHOTO_SIZES).meta({ id: "PhotoSize" });
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const photoSchema = z
  .object({ id: uuidSchema, width: z.int(), height: z.int(), byteCount: z.int() })
  .meta({ id: "Photo" });
export type Photo = z.infer<typeof photoSchema>;

export const profilePhotoSchema = z
  .object({ photoId: uuidSchema.nullable() })
  .meta({ id: "ProfilePhoto" });

export const jpegSchema = z.custom<Buffer>();

export const photoParamsSchema = z.object({ photoId: uuidSchema });

export const requestPhotoParamsSchema = z.object({ id: uuidSchema, photoId: uuidSchema });

export const photoQuerySchema = z.object({ size: photoSizeSchema.optional() });

export const profilePhotoQuerySchema = z.object({
  photoId: uuidSchema
    .optional()
    .meta({ description: "A client-generated id, which makes the upload idempotent." }),
});

export function presentPhoto({ id, width, height, byteCount }: Photo): Photo {
  return { id, width, height, byteCount };
}
