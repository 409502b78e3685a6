export interface SharedFile {
  uri: string;
  mimeType: string;
  dialogTitle: string;
}

export interface SharingService {
  /** Resolves when the share sheet closes. The system does not say whether the file was sent. */
  shareFile(file: SharedFile): Promise<void>;
}
