import type { ProductType, Weekday, Zone } from '@/api/generated/api';

export const ROUTINE_SLOTS = ['am', 'pm'] as const;
export const SLOTS = [...ROUTINE_SLOTS, 'unsorted'] as const;
export type Slot = (typeof SLOTS)[number];

/** The slots that hold an item: one slot, or both routines. */
export const PLACEMENTS = ['am', 'pm', 'both', 'unsorted'] as const;
export type Placement = (typeof PLACEMENTS)[number];

export const WEEKDAYS: readonly Weekday[] = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

export interface Schedule {
  /** At least one, in the order of `WEEKDAYS`. */
  weekdays: Weekday[];
  /** A gradual start: a subset of `weekdays` that applies before the ISO date `endsAt`. */
  intro: { weekdays: Weekday[]; endsAt: string } | null;
}

/** Identifies a product of a plan. */
export interface PlanLink {
  planId: string;
  productId: string;
}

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
  /** The whole ingredient list, or empty if it is unknown. */
  ingredientNames: string[];
  /** The common irritants and allergens in that list, as the server named them. */
  irritantNames: string[];
  productType: ProductType | null;
  /** Null for the whole face. */
  zones: Zone[] | null;
  /** Null until the user chooses days, and the item is then used daily. */
  schedule: Schedule | null;
  /** The ISO date on which the user paused the item, or null if it is in use. */
  pausedAt: string | null;
  planLinks: PlanLink[];
}

export const ITEM_DEFAULTS: Omit<ShelfItem, 'id' | 'name'> = {
  productReportId: null,
  photoPath: null,
  openedAt: null,
  paoMonths: null,
  remindLeadDays: null,
  activeIngredients: [],
  ingredientNames: [],
  irritantNames: [],
  productType: null,
  zones: null,
  schedule: null,
  pausedAt: null,
  planLinks: [],
};

/** The items of the morning and the evening that are not paused, in order. */
export type Routines = Record<(typeof ROUTINE_SLOTS)[number], readonly ShelfItem[]>;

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
