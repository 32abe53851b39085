import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharer {
  /** Opens the system share sheet with a JSON file. */
  shareJson(fileName: string, json: string): Promise<void>;
  /** A file outlives the share sheet, because on Android the receiving app reads it later. */
  deleteSharedFiles(): void;
}

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

export const systemFileSharer: FileSharer = {
  async shareJson(fileName, json) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
