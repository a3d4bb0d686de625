/** A temporary copy of a file that the user chose. */
export interface PickedFile {
  uri: string;
  name: string;
}

/** Each function resolves with an empty array when the user cancels. */
export interface FilePicker {
  pickImages(): Promise<PickedFile[]>;
}
