export const SLOTS = ['am', 'pm', 'unsorted'] as const;
export type Slot = (typeof SLOTS)[number];

/** The slots that hold an item: one slot, or both routines. */
export const PLACEMENTS = ['am', 'pm', 'both', 'unsorted'] as const;
export type Placement = (typeof PLACEMENTS)[number];

export interface ShelfItem {
  id: string;
  productReportId: string | null;
  name: string;
  /** A `FileStore` path in the `shelf` area. */
  photoPath: string | null;
  /** An ISO date without a time zone, or null for an unopened item. */
  openedAt: string | null;
  /** The period after opening. */
  paoMonths: number | null;
  /** Null follows the shelf's `defaultLeadDays`. */
  remindLeadDays: number | null;
  activeIngredients: string[];
}

/** The outcome of the latest reconciliation of reminders. */
export type ReminderStatus = 'synced' | 'permissionDenied' | 'failed';

/** A reminder that was handed to the system. It outlives delivery, so that none is sent twice. */
interface ReminderRecord {
  /** The expiry minus the lead days, as an ISO date. */
  dueDate: string;
  /** As in `LocalNotification`. It is after `dueDate` if that had passed at scheduling. */
  localTime: string;
}

/** Keyed by item id. */
export type ReminderRecords = Record<string, ReminderRecord>;
