export interface ImportFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy that the picker made. The user's original is never touched. */
  deleteCopy(): void;
}

export interface JournalFiles {
  /** Rejects without opening the share sheet when the file cannot be written. */
  shareExportFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickImportFile(): Promise<ImportFile | null>;
  /** Deletes every export file and picker copy in the app's own storage. */
  deleteCachedFiles(): void;
}
