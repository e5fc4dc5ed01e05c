import type { AxiosRequestConfig, AxiosResponseHeaders } from "axios";
import { randomUUID } from "expo-crypto";
import { getIfModified, sendRequest, type ConditionalResponse } from "./client";
import { LIMITS } from "./constants";
import type { Schemas } from "./types";

const BASE_TIMEOUT_MS = 30_000;
/** 16 kbit/s, a poor 2G connection. */
const MIN_BYTES_PER_MS = 2;
const MAX_THUMBNAIL_BYTES = 60_000;

export interface PhotoUpload {
  photoId: string;
  jpeg: Uint8Array;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

function getTransferTimeoutMs(byteCount: number): number {
  return BASE_TIMEOUT_MS + Math.ceil(byteCount / MIN_BYTES_PER_MS);
}

/** React Native's FormData takes a file only by URI, and no unencrypted copy of a photo is kept on disk. */
function encodeMultipartBody(jpeg: Uint8Array, boundary: string): ArrayBuffer {
  const encoder = new TextEncoder();
  const header = encoder.encode(
    `--${boundary}\r\n` +
      'Content-Disposition: form-data; name="photo"; filename="photo.jpg"\r\n' +
      "Content-Type: image/jpeg\r\n\r\n",
  );
  const trailer = encoder.encode(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(header.length + jpeg.length + trailer.length);
  body.set(header);
  body.set(jpeg, header.length);
  body.set(trailer, header.length + jpeg.length);
  return body.buffer;
}

function createUploadConfig({ jpeg, signal, onProgress }: PhotoUpload): AxiosRequestConfig {
  const boundary = randomUUID();
  return {
    method: "put",
    headers: { "Content-Type": `multipart/form-data; boundary=${boundary}` },
    data: encodeMultipartBody(jpeg, boundary),
    timeout: getTransferTimeoutMs(jpeg.length),
    signal,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  };
}

export function uploadRequestPhoto(
  requestId: string,
  upload: PhotoUpload,
): Promise<Schemas["Photo"]> {
  const url = `/requests/${requestId}/photos/${upload.photoId}`;
  return sendRequest({ ...createUploadConfig(upload), url });
}

export function deleteRequestPhoto(requestId: string, photoId: string): Promise<void> {
  return sendRequest({ method: "delete", url: `/requests/${requestId}/photos/${photoId}` });
}

export function getProfilePhoto(
  etag?: string,
): Promise<ConditionalResponse<Schemas["ProfilePhoto"]>> {
  return getIfModified("/me/profile/photo", etag);
}

export function uploadProfilePhoto(upload: PhotoUpload): Promise<Schemas["Photo"]> {
  const params = { photoId: upload.photoId };
  return sendRequest({ ...createUploadConfig(upload), url: "/me/profile/photo", params });
}

export function deleteProfilePhoto(): Promise<void> {
  return sendRequest({ method: "delete", url: "/me/profile/photo" });
}

/** `responseType` also applies to an error response, whose code the client needs to refresh the token. */
function parseErrorBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const isJson = String(headers["content-type"]).startsWith("application/json");
  return isJson ? JSON.parse(new TextDecoder().decode(new Uint8Array(body))) : body;
}

export async function downloadPhoto(
  photoId: string,
  size: Schemas["PhotoSize"],
  signal: AbortSignal,
): Promise<Uint8Array> {
  const body = await sendRequest<ArrayBuffer>({
    url: `/photos/${photoId}`,
    params: { size },
    responseType: "arraybuffer",
    transformResponse: parseErrorBody,
    timeout: getTransferTimeoutMs(size === "full" ? LIMITS.maxPhotoBytes : MAX_THUMBNAIL_BYTES),
    signal,
  });
  return new Uint8Array(body);
}
