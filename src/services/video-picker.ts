export interface VideoPicker {
  /**
   * Opens the system's gallery picker, which needs no permission. Returns the path
   * of a temporary copy that the caller owns, or null when the user cancels.
   */
  pickVideo(): Promise<string | null>;
}
