export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface FileSharing {
  /** Writes `file` as UTF-8 and offers it to other apps. Rejects when either step fails. */
  shareFile(file: TextFile): Promise<void>;
}
