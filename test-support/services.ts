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

function createMemoryFileStore(): FileStore {
  const uriByPath = new Map<string, string>();
  return {
    async storeFile(_, userId, sourceUri) {
      const path = `${userId}/${randomUUID()}`;
      uriByPath.set(path, sourceUri);
      return path;
    },
    getFileUri: async (_, path) => uriByPath.get(path) ?? null,
    async deleteFile(_, path) {
      uriByPath.delete(path);
    },
    deleteTemporaryFile: jest.fn(async () => undefined),
    async deleteUserFiles(userId) {
      for (const path of uriByPath.keys()) {
        if (path.startsWith(`${userId}/`)) uriByPath.delete(path);
      }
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
    openSystemSettings: jest.fn(async () => undefined),
  };
  return { ...coreServices, ...overrides } as Services;
}
