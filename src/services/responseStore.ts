import { Directory, File, Paths } from 'expo-file-system';

export interface ResponseInfo {
  byteCount: number;
  /** In milliseconds since the epoch. */
  savedAt: number;
}

/** Keeps the JSON of API responses on the device, by user and by ASCII URL. */
export interface ResponseStore {
  listUrls(userId: string): Promise<string[]>;
  /** Returns null if `url` has no response. */
  readResponse(userId: string, url: string): Promise<string | null>;
  getResponseInfo(userId: string, url: string): Promise<ResponseInfo>;
  writeResponse(userId: string, url: string, json: string): Promise<void>;
  deleteResponse(userId: string, url: string): Promise<void>;
  deleteUserResponses(userId: string): Promise<void>;
}

/** Escapes with `_` instead of `%`, which a file URI would decode. */
function encodeFileName(url: string): string {
  return url.replace(/[^a-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}`);
}

function decodeFileName(fileName: string): string {
  return decodeURIComponent(fileName.replaceAll('_', '%'));
}

function getUserDirectory(userId: string): Directory {
  // The system may purge the cache directory, and saved reports must stay readable offline.
  return new Directory(Paths.document, 'responses', userId);
}

function getFile(userId: string, url: string): File {
  return new File(getUserDirectory(userId), encodeFileName(url));
}

export const deviceResponseStore: ResponseStore = {
  async listUrls(userId) {
    const directory = getUserDirectory(userId);
    return directory.exists ? directory.list().map(({ name }) => decodeFileName(name)) : [];
  },

  async readResponse(userId, url) {
    const file = getFile(userId, url);
    return file.exists ? file.text() : null;
  },

  async getResponseInfo(userId, url) {
    const { size, lastModified } = getFile(userId, url);
    return { byteCount: size, savedAt: lastModified ?? 0 };
  },

  async writeResponse(userId, url, json) {
    const file = getFile(userId, url);
    if (!file.exists) file.create({ intermediates: true });
    file.write(json);
  },

  async deleteResponse(userId, url) {
    getFile(userId, url).delete();
  },

  async deleteUserResponses(userId) {
    const directory = getUserDirectory(userId);
    if (directory.exists) directory.delete();
  },
};
