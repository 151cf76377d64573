import type { DocumentFiles } from '@/shared/device/documentFiles';

const openCache = (): Promise<Cache> => caches.open('documents');

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps the files in the browser's cache storage, which outlasts a reload. */
export const browserDocumentFiles: DocumentFiles = {
  async writeBytes(fileUri, bytes) {
    await (await openCache()).put(fileUri, new Response(bytes));
  },
  async readBase64(fileUri) {
    const response = await (await openCache()).match(fileUri);
    if (!response) throw new Error(`No file is stored as ${fileUri}`);
    return (await readAsDataUrl(await response.blob())).replace(/^.*?,/, '');
  },
  async deleteFile(fileUri) {
    await (await openCache()).delete(fileUri);
  },
};
