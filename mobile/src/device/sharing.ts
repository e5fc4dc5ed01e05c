interface JsonFile {
  fileName: string;
  json: string;
}

export interface SharingAdapter {
  /** Writes a temporary file and opens the share sheet. The file is deleted some minutes after the sheet closes. */
  shareJsonFile(file: JsonFile): Promise<void>;
  /** Deletes the file now. Called at startup and at the end of a session. */
  deleteTemporaryFiles(): void;
}
