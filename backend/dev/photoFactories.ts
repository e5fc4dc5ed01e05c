import { randomUUID } from "node:crypto";
import type { AppContext } from "../src/context.ts";
import type { UserRow } from "../src/db/tables/users.ts";
import type { Photo } from "../src/modules/photos/schemas.ts";
import { storeUpload } from "../src/modules/photos/uploadService.ts";
import { drawJpeg, type Scene } from "./sampleImages.ts";

/** Stores the row and its files, whatever the request's state. A null `requestId` makes a profile photo. */
export async function createPhoto(
  context: AppContext,
  owner: Pick<UserRow, "id">,
  requestId: string | null,
  scene?: Scene,
): Promise<Photo> {
  const { photo } = await storeUpload(
    context,
    { photoId: randomUUID(), readContent: () => drawJpeg(scene) },
    { ownerId: owner.id, requestId, reserveSlot: async () => [] },
  );
  return photo;
}
