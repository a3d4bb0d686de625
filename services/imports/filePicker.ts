/** A temporary copy of a file that the user chose or photographed. */
export interface PickedFile {
  uri: string;
  name: string | null;
  /** Identifies the encrypted copy of a camera photo. */
  backupId?: string;
}

/** Each function resolves with an empty array when the user cancels. */
export interface FilePicker {
  /** The copies have the original bytes, so a photo has the same hash each time it is picked. */
  pickImages(): Promise<PickedFile[]>;
  pickDocuments(): Promise<PickedFile[]>;
  /** Returns, once, the result of a `pickImages` call during which the system closed the app. */
  recoverImages(): Promise<PickedFile[]>;
}
