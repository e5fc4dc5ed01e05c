interface JsonFile {
  fileName: string;
  json: string;
}

export interface SharingAdapter {
  /** Writes a temporary file, opens the share sheet, and deletes the file when the sheet closes. */
  shareJsonFile(file: JsonFile): Promise<void>;
  /** Deletes the file that remains when the process was killed while the share sheet was open. */
  deleteTemporaryFiles(): void;
}
