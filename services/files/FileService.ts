export interface PickedFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

export interface FileUsage {
  logoBytes: number;
  cacheBytes: number;
}

/** Deleting a file that does not exist succeeds. */
export interface FileService {
  /** Returns the content as Base64, or null if the file is missing. */
  readLogo(fileName: string): Promise<string | null>;
  writeLogo(fileName: string, logoBase64: string): Promise<void>;
  deleteLogo(fileName: string): Promise<void>;
  deleteAllLogos(): Promise<void>;
  /** Writes UTF-8 text to the cache directory and returns the file's URI, for sharing. */
  writeCacheFile(fileName: string, text: string): Promise<string>;
  /** Deletes every child of the cache directory: PDFs, exports and picked images. */
  clearCache(): Promise<void>;
  getUsage(): Promise<FileUsage>;
  /** Opens the system's file picker. Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
