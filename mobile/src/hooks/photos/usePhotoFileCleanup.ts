import { useEffect } from "react";
import type { PhotoFileStore } from "../../device/photos";
import { isWriteOf } from "../../offline/writeDefinition";
import type { AccountSession } from "../../store/signInStore";
import { useDevice } from "../useDevice";
import { useSession } from "../useSession";
import { getDraftPhotos } from "./draftPhotos";
import { IMPORT_MUTATION_KEY } from "./usePhotoImport";
import { PICK_MUTATION_KEY } from "./usePhotoPicking";
import { updateProfilePhotoWrite, uploadPhotoWrite } from "./writes";

function getReferencedPhotoIds({ queue, draftStore }: AccountSession): string[] {
  const writes = queue.getWrites();
  const queuedPhotos = [
    ...writes.filter((write) => isWriteOf(uploadPhotoWrite, write)),
    ...writes.filter((write) => isWriteOf(updateProfilePhotoWrite, write)),
  ].flatMap(({ payload }) => payload.photo ?? []);
  return [...getDraftPhotos(draftStore), ...queuedPhotos].map(({ id }) => id);
}

async function deleteUnreferencedPhotos(
  fileStore: PhotoFileStore,
  session: AccountSession,
  photoIds: string[],
): Promise<void> {
  const referencedIds = getReferencedPhotoIds(session);
  const unreferencedIds = photoIds.filter((id) => !referencedIds.includes(id));
  // A file that cannot be deleted now is unreadable without its key, and is retried at the next start.
  await Promise.allSettled(unreferencedIds.map((id) => fileStore.deletePhoto(session.userId, id)));
}

/**
 * Deletes a photo's file as soon as no draft or queued write refers to it.
 * Returns the function that deletes the files left by a killed process.
 */
export function usePhotoFileCleanup(): () => Promise<void> {
  const { photos: fileStore } = useDevice();
  const session = useSession();

  useEffect(() => {
    let previousIds = getReferencedPhotoIds(session);
    function handleStoreChange(): void {
      void deleteUnreferencedPhotos(fileStore, session, previousIds);
      previousIds = getReferencedPhotoIds(session);
    }
    const unsubscribeFunctions = [
      session.queue.store.subscribe(handleStoreChange),
      session.draftStore.subscribe(handleStoreChange),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [fileStore, session]);

  return async () => {
    const storedIds = await fileStore.listPhotoIds(session.userId);
    // A pick or an import owns files that nothing refers to yet. Android can remount the app during either.
    const hasActiveMutation = [PICK_MUTATION_KEY, IMPORT_MUTATION_KEY].some(
      (mutationKey) => session.queryClient.isMutating({ mutationKey }) > 0,
    );
    if (hasActiveMutation) return;
    await deleteUnreferencedPhotos(fileStore, session, storedIds);
    await fileStore.deleteAllTemporaryFiles();
  };
}
