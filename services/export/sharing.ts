export interface Sharing {
  /** Opens the share sheet for a ZIP file. Resolves when the sheet closes, also if cancelled. */
  shareArchive(uri: string, fileName: string): Promise<void>;
  /** How long the receiving app may still need the file after `shareArchive` has resolved. */
  retentionMs: number;
}
