import { randomUUID } from 'node:crypto';

import type { CoreServices, Services } from '@/services/context';
import type { FileStore } from '@/services/fileStore';
import type { Credentials, TokenStore } from '@/services/tokenStore';

import { memoryResponseStore } from './responseStore';

function createMemoryTokenStore(): TokenStore {
  let storedCredentials: Credentials | null = null;
  return {
    loadCredentials: async () => storedCredentials,
    async saveCredentials(credentials) {
      storedCredentials = credentials;
    },
    async deleteCredentials() {
      storedCredentials = null;
    },
  };
}

/** A stored file's content is its source URI. */
function createMemoryFileStore(): FileStore {
  let files: { area: string; path: string; content: string }[] = [];

  async function writeFile(area: string, userId: string, content: string) {
    const path = `${userId}/${randomUUID()}`;
    files.push({ area, path, content });
    return path;
  }

  async function readFile(area: string, path: string) {
    return files.find((file) => file.area === area && file.path === path)?.content ?? null;
  }

  return {
    storeFile: writeFile,
    storeText: writeFile,
    getFileUri: readFile,
    readText: readFile,
    listFiles: async (area) =>
      files
        .filter((file) => file.area === area)
        .map(({ path, content }) => ({ path, byteCount: content.length })),
    async deleteFile(area, path) {
      files = files.filter((file) => file.area !== area || file.path !== path);
    },
    deleteTemporaryFile: jest.fn(async () => undefined),
    async deleteUserFiles(userId) {
      files = files.filter(({ path }) => !path.startsWith(`${userId}/`));
    },
    appendPhoto: async (form, fieldName, uri) => form.append(fieldName, uri),
  };
}

/** In-memory core services. A test passes the feature services that its subject uses. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const coreServices: CoreServices = {
    apiUrl: 'http://api.test',
    tokenStore: createMemoryTokenStore(),
    fileStore: createMemoryFileStore(),
    responseStore: memoryResponseStore,
    photoPicker: { pickPhoto: async () => ({ status: 'cancelled' }) },
    cropPhoto: async (uri) => ({ uri: `${uri}#cropped`, width: 1000, height: 1000 }),
    openSystemSettings: jest.fn(async () => undefined),
  };
  return { ...coreServices, ...overrides } as Services;
}
