export interface PickedFile {
  /** A temporary copy that the caller owns, with the original's extension. */
  path: string;
  /** The original's name, for display only. */
  name: string | null;
}

export interface FilePicker {
  /** Opens the system's file picker for audio and video. Returns null when the user cancels. */
  pickMediaFile(): Promise<PickedFile | null>;
}
