import type { ResponseStore } from '@/services/responseStore';

import { deleteRecords, DEVICE_PREFIX, getUserPrefix } from './records';
import { ResponseCache } from './ResponseCache';
import { moveResponsesToFiles, type ResponseMigration } from './responseMigration';
import { SliceStorage, type SliceRestorers, type SliceStates } from './SliceStorage';

interface AppStorageOptions {
  /** Initial states of the slices that every account on the device shares. */
  deviceStates: SliceStates;
  /** Initial states of the slices that are stored per user. */
  userStates: SliceStates;
  restorers: SliceRestorers;
  responseStore: ResponseStore;
  responseMigrations: readonly ResponseMigration[];
  getStates: () => SliceStates;
  replaceStates: (states: SliceStates) => void;
  onSaveFinished: (isSaved: boolean) => void;
}

/** Keeps the persisted slices of the store equal to the device's and the open user's records. */
export class AppStorage {
  user: { id: string; slices: SliceStorage; responses: ResponseCache } | null = null;
  private device: SliceStorage | null = null;
  /** By user id. Kept so that a write that failed before sign-out is still retried. */
  private readonly closedUsers = new Map<string, { slices: SliceStorage; states: SliceStates }>();
  private lastSave = Promise.resolve(true);

  constructor(private readonly options: AppStorageOptions) {}

  async openDevice(): Promise<void> {
    const { deviceStates, restorers, responseStore, responseMigrations } = this.options;
    await moveResponsesToFiles(responseStore, responseMigrations);
    this.device = await SliceStorage.open(DEVICE_PREFIX, deviceStates, restorers);
    this.options.replaceStates(this.device.savedStates);
  }

  async openUser(userId: string): Promise<void> {
    const { userStates, restorers, responseStore } = this.options;
    const closedUser = this.closedUsers.get(userId);
    const slices =
      closedUser?.slices ??
      (await SliceStorage.open(`${getUserPrefix(userId)}slices/`, userStates, restorers));
    this.closedUsers.delete(userId);
    this.user = { id: userId, slices, responses: new ResponseCache(responseStore, userId) };
    this.options.replaceStates(closedUser?.states ?? slices.savedStates);
  }

  /** Removes the user's slices from the store. Their records stay on the device. */
  async closeUser(): Promise<void> {
    if (!this.user) return;
    const { id, slices, responses } = this.user;
    this.closedUsers.set(id, { slices, states: this.getUserStates() });
    this.user = null;
    this.options.replaceStates(this.options.userStates);
    await Promise.all([responses.close(), this.saveChanges()]);
  }

  async deleteUser(userId: string): Promise<void> {
    this.closedUsers.delete(userId);
    await this.lastSave;
    await deleteRecords(getUserPrefix(userId));
    await this.options.responseStore.deleteUserResponses(userId);
  }

  /** Writes the changed slices after any earlier save. Resolves to false if a write failed. */
  saveChanges(): Promise<boolean> {
    this.lastSave = this.lastSave.then(async () => {
      const isSaved = (await this.writeSlices()) || (await this.freeSpaceAndRetry());
      this.options.onSaveFinished(isSaved);
      return isSaved;
    });
    return this.lastSave;
  }

  private async writeSlices(): Promise<boolean> {
    const states = this.options.getStates();
    const results = await Promise.allSettled([
      this.device?.saveChangedSlices(states),
      this.user?.slices.saveChangedSlices(states),
      ...[...this.closedUsers.values()].map((user) => user.slices.saveChangedSlices(user.states)),
    ]);
    return results.every(({ status }) => status === 'fulfilled');
  }

  /** The slices exist only on this device, whereas responses can be fetched again. */
  private async freeSpaceAndRetry(): Promise<boolean> {
    const deletedCount = (await this.user?.responses.deleteResponses('/')) ?? 0;
    return deletedCount > 0 && this.writeSlices();
  }

  private getUserStates(): SliceStates {
    const states = this.options.getStates();
    const names = Object.keys(this.options.userStates);
    return Object.fromEntries(names.map((name) => [name, states[name]]));
  }
}
