/** Moves the responses that version 1.1.0 kept in AsyncStorage to the `ResponseStore`. */
import type { ResponseStore } from '@/services/responseStore';

import { deleteRecords, getUserPrefix, listUserIds, readRecords } from './records';

/** Converts the stored responses whose URL matches from the schema of 1.1.0 to the current one. */
export interface ResponseMigration {
  urlPattern: RegExp;
  migrateResponse: (data: never) => unknown;
}

async function moveUserResponses(
  store: ResponseStore,
  migrations: readonly ResponseMigration[],
  userId: string,
): Promise<void> {
  const prefix = `${getUserPrefix(userId)}responses`;
  for (const [url, record] of await readRecords(prefix)) {
    // After an interrupted move, the file can be newer than the record.
    if ((await store.readResponse(userId, url)) !== null) continue;
    const { data } = record as { data: never };
    const migration = migrations.find(({ urlPattern }) => urlPattern.test(url));
    const json = JSON.stringify(migration ? migration.migrateResponse(data) : data);
    await store.writeResponse(userId, url, json);
  }
  await deleteRecords(prefix);
}

/** A user whose move fails keeps the records for the next launch, and blocks no other user. */
export async function moveResponsesToFiles(
  store: ResponseStore,
  migrations: readonly ResponseMigration[],
): Promise<void> {
  const userIds = await listUserIds();
  await Promise.allSettled(userIds.map((userId) => moveUserResponses(store, migrations, userId)));
}
