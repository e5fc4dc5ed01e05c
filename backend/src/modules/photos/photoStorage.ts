import { readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

export interface PhotoStorage {
  writeFile(fileName: string, content: Buffer): Promise<void>;
  readFile(fileName: string): Promise<Buffer>;
  deleteFile(fileName: string): Promise<void>;
}

export function createDiskPhotoStorage(directory: string): PhotoStorage {
  return {
    writeFile: (fileName, content) =>
      writeFile(join(directory, fileName), content, { mode: 0o600, flush: true }),
    readFile: (fileName) => readFile(join(directory, fileName)),
    deleteFile: (fileName) => rm(join(directory, fileName), { force: true }),
  };
}
