import { isPlainObject } from '@reduxjs/toolkit';

import { readRecords, writeRecord } from './records';

export type SliceStates = Record<string, unknown>;

/** By slice name. A restorer fills the defaults that the initial state lacks: those of list items. */
export type SliceRestorers = Record<string, (state: never) => unknown>;

/** Adds the fields of `defaults` that `stored` lacks, at every depth. Arrays stay as stored. */
function mergeDefaults(stored: unknown, defaults: unknown): unknown {
  if (stored === undefined) return defaults;
  if (!isPlainObject(stored) || !isPlainObject(defaults)) return stored;
  const merged: Record<string, unknown> = { ...stored };
  for (const [key, value] of Object.entries(defaults)) {
    merged[key] = mergeDefaults(merged[key], value);
  }
  return merged;
}

/** Stores Redux slices, one record each. An instance exists only after a successful read. */
export class SliceStorage {
  private constructor(
    private readonly prefix: string,
    readonly savedStates: SliceStates,
  ) {}

  /** `initialStates` names the slices and gives the defaults for whatever their records lack. */
  static async open(
    prefix: string,
    initialStates: SliceStates,
    restorers: SliceRestorers,
  ): Promise<SliceStorage> {
    const records = await readRecords(prefix);
    const states = Object.entries(initialStates).map(([name, initialState]) => {
      const state = mergeDefaults(records.get(name), initialState);
      return [name, restorers[name]?.(state as never) ?? state] as const;
    });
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
