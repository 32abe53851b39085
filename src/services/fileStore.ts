import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const FILE_AREAS = ['captures', 'recentScanPhotos', 'keptScanPhotos', 'shelf'] as const;

type FileArea = (typeof FILE_AREAS)[number];

/** Keeps photos on the device. Paths are relative, because iOS moves the container on update. */
export interface FileStore {
  /** Moves a camera or picker file into the user's directory and returns its path. */
  storeFile(area: FileArea, userId: string, sourceUri: string): Promise<string>;
  storeText(area: FileArea, userId: string, text: string): Promise<string>;
  /** Returns null if the file no longer exists. */
  getFileUri(area: FileArea, path: string): Promise<string | null>;
  /** Returns null if the file no longer exists. */
  readText(area: FileArea, path: string): Promise<string | null>;
  /** Lists the files of every user. */
  listFiles(area: FileArea): Promise<{ path: string; byteCount: number }[]>;
  deleteFile(area: FileArea, path: string): Promise<void>;
  /** Deletes a camera, picker or image manipulator file that was not stored. */
  deleteTemporaryFile(uri: string): Promise<void>;
  deleteUserFiles(userId: string): Promise<void>;
  appendPhoto(form: FormData, fieldName: string, uri: string): Promise<void>;
}

function getAreaDirectory(area: FileArea): Directory {
  // iOS backs up the document directory, which a face photo reaches only if the user keeps it.
  const isCached = area === 'captures' || area === 'recentScanPhotos';
  return new Directory(isCached ? Paths.cache : Paths.document, area);
}

function prepareFile(area: FileArea, path: string): File {
  const file = new File(getAreaDirectory(area), path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function deleteIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export const deviceFileStore: FileStore = {
  async storeFile(area, userId, sourceUri) {
    const path = `${userId}/${randomUUID()}.jpg`;
    await new File(sourceUri).move(prepareFile(area, path));
    return path;
  },

  async storeText(area, userId, text) {
    const path = `${userId}/${randomUUID()}.txt`;
    prepareFile(area, path).write(text);
    return path;
  },

  async getFileUri(area, path) {
    const file = new File(getAreaDirectory(area), path);
    return file.exists ? file.uri : null;
  },

  async readText(area, path) {
    const file = new File(getAreaDirectory(area), path);
    return file.exists ? file.text() : null;
  },

  async listFiles(area) {
    const directory = getAreaDirectory(area);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof Directory)
      .flatMap((userDirectory) =>
        userDirectory.list().map(({ name, size }) => ({
          path: `${userDirectory.name}/${name}`,
          byteCount: size ?? 0,
        })),
      );
  },

  deleteFile: (area, path) => deleteIfPresent(new File(getAreaDirectory(area), path)),

  deleteTemporaryFile: (uri) => deleteIfPresent(new File(uri)),

  async deleteUserFiles(userId) {
    for (const area of FILE_AREAS) {
      await deleteIfPresent(new Directory(getAreaDirectory(area), userId));
    }
  },

  async appendPhoto(form, fieldName, uri) {
    // React Native streams the file from this descriptor; the DOM typings know only Blob.
    form.append(fieldName, { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  },
};
