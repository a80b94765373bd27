export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/** Opens the share sheet. Both methods also resolve when the user dismisses it. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
