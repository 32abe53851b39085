import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ResponseStore } from '@/services/responseStore';

type Files = Map<string, { json: string; savedAt: number }>;

const filesByUserId = new Map<string, Files>();
let writeCount = 0;

beforeEach(() => filesByUserId.clear());

function getFiles(userId: string): Files {
  const files: Files = filesByUserId.get(userId) ?? new Map();
  filesByUserId.set(userId, files);
  return files;
}

/** Keeps its responses until the test ends, so that a second launch finds them. */
export const memoryResponseStore: ResponseStore = {
  listUrls: async (userId) => [...getFiles(userId).keys()],
  readResponse: async (userId, url) => getFiles(userId).get(url)?.json ?? null,
  async getResponseInfo(userId, url) {
    const { json = '', savedAt = 0 } = getFiles(userId).get(url) ?? {};
    return { byteCount: json.length, savedAt };
  },
  async writeResponse(userId, url, json) {
    getFiles(userId).set(url, { json, savedAt: ++writeCount });
  },
  async deleteResponse(userId, url) {
    getFiles(userId).delete(url);
  },
  async deleteUserResponses(userId) {
    filesByUserId.delete(userId);
  },
};

/** Stores a response as version 1.1.0 did. Call it before `launchTestApp`. */
export function storeVersion1Response(url: string, data: unknown, userId = 'user-1') {
  const value = { data, jsonLength: JSON.stringify(data).length, savedAt: 0 };
  const key = `stipple/users/${userId}/responses${url}`;
  return AsyncStorage.setItem(key, JSON.stringify({ version: 1, value }));
}
