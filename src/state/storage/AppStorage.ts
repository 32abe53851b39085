import { deleteRecords, DEVICE_PREFIX, getUserPrefix } from './records';
import { ResponseCache } from './ResponseCache';
import { SliceStorage, type SliceStates } from './SliceStorage';

interface AppStorageOptions {
  /** Initial states of the slices that every account on the device shares. */
  deviceStates: SliceStates;
  /** Initial states of the slices that are stored per user. */
  userStates: SliceStates;
  getStates: () => SliceStates;
  replaceStates: (states: SliceStates) => void;
  onSaveFinished: (isSaved: boolean) => void;
}

/** Keeps the persisted slices of the store equal to the device's and the open user's records. */
export class AppStorage {
  user: { slices: SliceStorage; responses: ResponseCache } | null = null;
  private device: SliceStorage | null = null;
  private lastSave = Promise.resolve(true);

  constructor(private readonly options: AppStorageOptions) {}

  async openDevice(): Promise<void> {
    this.device = await SliceStorage.open(DEVICE_PREFIX, this.options.deviceStates);
    this.options.replaceStates(this.device.savedStates);
  }

  async openUser(userId: string): Promise<void> {
    const prefix = getUserPrefix(userId);
    const [slices, responses] = await Promise.all([
      SliceStorage.open(`${prefix}slices/`, this.options.userStates),
      ResponseCache.open(`${prefix}responses`),
    ]);
    this.user = { slices, responses };
    this.options.replaceStates(slices.savedStates);
  }

  /** Removes the user's slices from the store. Their records stay on the device. */
  async closeUser(): Promise<void> {
    await this.saveChanges();
    this.user?.responses.close();
    this.user = null;
    this.options.replaceStates(this.options.userStates);
  }

  async deleteUser(userId: string): Promise<void> {
    await this.lastSave;
    await deleteRecords(getUserPrefix(userId));
  }

  /** Writes the changed slices after any earlier save. Resolves to false if a write failed. */
  saveChanges(): Promise<boolean> {
    this.lastSave = this.lastSave.then(async () => {
      const states = this.options.getStates();
      const results = await Promise.allSettled([
        this.device?.saveChangedSlices(states),
        this.user?.slices.saveChangedSlices(states),
      ]);
      const isSaved = results.every(({ status }) => status === 'fulfilled');
      this.options.onSaveFinished(isSaved);
      return isSaved;
    });
    return this.lastSave;
  }
}
