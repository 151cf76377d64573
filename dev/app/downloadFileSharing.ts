import type { FileSharing } from '@/shared/device/fileSharing';

/** Stands in for the share sheet with a browser download. */
export const downloadFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
