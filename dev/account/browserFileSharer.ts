import type { FileSharer } from '@/services/account/fileSharer';

const fileUrls: string[] = [];

/** Downloads the file, because a desktop browser has no share sheet. */
export const browserFileSharer: FileSharer = {
  async shareJson(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    fileUrls.push(link.href);
  },

  deleteSharedFiles() {
    fileUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
