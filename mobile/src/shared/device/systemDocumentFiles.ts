import { File, Paths } from 'expo-file-system';

import type { DocumentFiles } from './documentFiles';

export const systemDocumentFiles: DocumentFiles = {
  async writeBytes(fileUri, bytes) {
    const file = new File(Paths.document, fileUri);
    file.create({ intermediates: true });
    file.write(bytes);
  },
  async readBase64(fileUri) {
    return new File(Paths.document, fileUri).base64();
  },
  async deleteFile(fileUri) {
    const file = new File(Paths.document, fileUri);
    if (file.exists) file.delete();
  },
};
