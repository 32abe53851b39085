import type { FileStore } from '@/services/fileStore';

export const FILE_CACHE_NAME = 'stipple-dev/files';

const openCache = () => caches.open(FILE_CACHE_NAME);
const readBlob = async (uri: string) => (await fetch(uri)).blob();

/** Keeps files in Cache Storage, which survives a reload and holds full-resolution photos. */
export const browserFileStore: FileStore = {
  async storeFile(area, userId, sourceUri) {
    const path = `${userId}/${crypto.randomUUID()}`;
    const cache = await openCache();
    await cache.put(`/${area}/${path}`, new Response(await readBlob(sourceUri)));
    return path;
  },

  async getFileUri(area, path) {
    const cache = await openCache();
    const response = await cache.match(`/${area}/${path}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async deleteFile(area, path) {
    const cache = await openCache();
    await cache.delete(`/${area}/${path}`);
  },

  async deleteTemporaryFile(uri) {
    URL.revokeObjectURL(uri);
  },

  async deleteUserFiles(userId) {
    const cache = await openCache();
    const userFiles = (await cache.keys()).filter(({ url }) => url.includes(`/${userId}/`));
    await Promise.all(userFiles.map((file) => cache.delete(file)));
  },

  async appendPhoto(form, fieldName, uri) {
    form.append(fieldName, await readBlob(uri), 'photo.jpg');
  },
};
