/** The format of everything that the app keeps in AsyncStorage, and its migrations. */
import AsyncStorage from '@react-native-async-storage/async-storage';

type Migration = (name: string, value: unknown) => unknown;

/** `MIGRATIONS[n]` converts a record from version `n + 1` to version `n + 2`. */
const MIGRATIONS: Migration[] = [];
const CURRENT_VERSION = MIGRATIONS.length + 1;

export const DEVICE_PREFIX = 'stipple/device/';
const USERS_PREFIX = 'stipple/users/';

export function getUserPrefix(userId: string): string {
  return `${USERS_PREFIX}${userId}/`;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns the id of every user who has a record on this device. */
export async function listUserIds(): Promise<string[]> {
  const keys = await listKeys(USERS_PREFIX);
  return [...new Set(keys.flatMap((key) => key.slice(USERS_PREFIX.length).split('/', 1)))];
}

function decodeRecord(name: string, text: string): unknown {
  const { version, value } = JSON.parse(text) as { version: number; value: unknown };
  if (version > CURRENT_VERSION) {
    throw new Error(`Record ${name} has version ${version}; the maximum is ${CURRENT_VERSION}.`);
  }
  return MIGRATIONS.slice(version - 1).reduce((result, migrate) => migrate(name, result), value);
}

/** Returns every record under `prefix`, keyed by the rest of its key. */
export async function readRecords(prefix: string): Promise<Map<string, unknown>> {
  const records = new Map<string, unknown>();
  for (const [key, text] of await AsyncStorage.multiGet(await listKeys(prefix))) {
    const name = key.slice(prefix.length);
    if (text !== null) records.set(name, decodeRecord(name, text));
  }
  return records;
}

export function writeRecord(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ version: CURRENT_VERSION, value }));
}

export async function deleteRecords(prefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(prefix));
}
