export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/** Opens the share sheet. Sharing also resolves when the user dismisses it. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `shareFile` keeps for the receiving app to read. */
  deleteSharedFiles(): Promise<void>;
}
