export interface LogoPicker {
  /**
   * Opens the photo library. Returns the image as Base64, resized and re-encoded without metadata
   * to at most `MAX_LOGO_BYTES`, or null if the user cancels.
   */
  pickLogo(): Promise<string | null>;
}
