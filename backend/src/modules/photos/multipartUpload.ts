import { promisify } from "node:util";
import type { Request } from "express";
import multer from "multer";
import { LIMITS } from "../../domain/limits.ts";
import { ApiError, createValidationError } from "../../http/errors.ts";

const parseMultipartBody = promisify(
  multer({
    storage: multer.memoryStorage(),
    limits: { fileSize: LIMITS.maxPhotoBytes, files: 1, fields: 0 },
  }).single("photo"),
);

const FIELD_ERRORS = { photo: "Expected exactly one multipart file, in the field photo." };

/** Reads the multipart field `photo` into memory, so a rejected upload never reaches the disk. */
export async function readUploadedPhoto(request: Request): Promise<Buffer> {
  if (!request.res) throw new Error("request.res is undefined outside an Express handler.");
  try {
    await parseMultipartBody(request, request.res);
  } catch (cause) {
    if (!(cause instanceof multer.MulterError)) {
      throw new ApiError("malformed_body", "The multipart body cannot be parsed.", { cause });
    }
    if (cause.code !== "LIMIT_FILE_SIZE") throw createValidationError(FIELD_ERRORS);
    throw new ApiError("payload_too_large", `photo exceeds ${LIMITS.maxPhotoBytes} bytes.`);
  }
  if (!request.file) throw createValidationError(FIELD_ERRORS);
  return request.file.buffer;
}
