import { readRecords, writeRecord } from './records';

export type SliceStates = Record<string, unknown>;

/** Stores Redux slices, one record each. An instance exists only after a successful read. */
export class SliceStorage {
  private constructor(
    private readonly prefix: string,
    readonly savedStates: SliceStates,
  ) {}

  /** `initialStates` names the slices and gives the state of those that have no record. */
  static async open(prefix: string, initialStates: SliceStates): Promise<SliceStorage> {
    const records = await readRecords(prefix);
    const states = Object.entries(initialStates).map(
      ([name, initialState]) => [name, records.get(name) ?? initialState] as const,
    );
    return new SliceStorage(prefix, Object.fromEntries(states));
  }

  async saveChangedSlices(states: SliceStates): Promise<void> {
    for (const [name, savedState] of Object.entries(this.savedStates)) {
      if (states[name] === savedState) continue;
      await writeRecord(this.prefix + name, states[name]);
      this.savedStates[name] = states[name];
    }
  }
}
