import type { FileStore } from '@/services/fileStore';

export const FILE_CACHE_NAME = 'stipple-dev/files';

const openCache = () => caches.open(FILE_CACHE_NAME);
const readBlob = async (uri: string) => (await fetch(uri)).blob();

async function writeFile(area: string, userId: string, content: Blob | string): Promise<string> {
  const path = `${userId}/${crypto.randomUUID()}`;
  const cache = await openCache();
  await cache.put(`/${area}/${path}`, new Response(content));
  return path;
}

async function readFile(area: string, path: string): Promise<Blob | undefined> {
  const cache = await openCache();
  return (await cache.match(`/${area}/${path}`))?.blob();
}

/** Keeps files in Cache Storage, which survives a reload and holds full-resolution photos. */
export const browserFileStore: FileStore = {
  storeFile: async (area, userId, sourceUri) => writeFile(area, userId, await readBlob(sourceUri)),

  storeText: writeFile,

  async getFileUri(area, path) {
    const blob = await readFile(area, path);
    return blob ? URL.createObjectURL(blob) : null;
  },

  readText: async (area, path) => (await readFile(area, path))?.text() ?? null,

  async listFiles(area) {
    const cache = await openCache();
    const paths = (await cache.keys()).flatMap(({ url }) => url.split(`/${area}/`).slice(1));
    return Promise.all(
      paths.map(async (path) => ({ path, byteCount: (await readFile(area, path))?.size ?? 0 })),
    );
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
