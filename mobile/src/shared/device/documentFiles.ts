/**
 * Files that the app keeps. A `fileUri` is relative to the documents directory, because iOS moves
 * that directory when the app is updated.
 */
export interface DocumentFiles {
  writeBytes(fileUri: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Rejects if the file is missing. */
  readBase64(fileUri: string): Promise<string>;
  /** Does nothing if the file is missing. */
  deleteFile(fileUri: string): Promise<void>;
}
