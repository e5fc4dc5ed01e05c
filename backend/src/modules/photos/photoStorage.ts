import { open, opendir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";

export interface PhotoStorage {
  /** Resolves once the file would survive a power cut. */
  writeFile(fileName: string, content: Buffer): Promise<void>;
  readFile(fileName: string): Promise<Buffer>;
  /** Succeeds when the file is missing. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): AsyncIterable<string>;
  /** Resolves to null when the file is missing. */
  getModificationTime(fileName: string): Promise<Date | null>;
}

/** Flushing a file does not flush its directory entry. Windows cannot flush a directory; NTFS journals the entry. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === "win32") return;
  const handle = await open(directory, "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function createDiskPhotoStorage(directory: string): PhotoStorage {
  return {
    async writeFile(fileName, content) {
      await writeFile(join(directory, fileName), content, { mode: 0o600, flush: true });
      await flushDirectory(directory);
    },
    readFile: (fileName) => readFile(join(directory, fileName)),
    deleteFile: (fileName) => rm(join(directory, fileName), { force: true }),
    async *listFileNames() {
      for await (const entry of await opendir(directory)) yield entry.name;
    },
    async getModificationTime(fileName) {
      try {
        return (await stat(join(directory, fileName))).mtime;
      } catch (error) {
        if (error instanceof Error && "code" in error && error.code === "ENOENT") return null;
        throw error;
      }
    },
  };
}
