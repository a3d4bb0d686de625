export interface Sharing {
  /** Opens the system share sheet for a ZIP file, and resolves when the sheet closes. */
  shareArchive(uri: string, fileName: string): Promise<void>;
}
