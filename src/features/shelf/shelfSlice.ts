import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isNotFound } from '@/api/errors';
import { api, type ProductReport } from '@/api/generated/api';
import { PRODUCT_TYPES } from '@/components/product/productTypes';
import { isHistoryDeleted } from '@/features/settings/historyErasureSlice';
import { sessionEnded } from '@/state/session';

import { inferProductType } from './inferProductType';
import {
  ITEM_DEFAULTS,
  SLOTS,
  type Placement,
  type ReminderRecords,
  type ReminderStatus,
  type Routines,
  type ShelfItem,
  type Slot,
} from './types';

interface ShelfState {
  items: ShelfItem[];
  /** Item ids in display order. An id is in `unsorted`, or in one or both routines. */
  order: Record<Slot, string[]>;
  selectedSlot: Slot;
  defaultLeadDays: number;
  /** Every photo file, including those that no item uses and that await deletion. */
  storedPhotoPaths: string[];
  reminderStatus: ReminderStatus;
  reminderRecords: ReminderRecords;
}

/** The part of the root state that the selectors read. */
export interface ShelfRootState {
  shelf: ShelfState;
}

/** An item with its index in each slot that holds it. */
interface ItemSnapshot {
  item: ShelfItem;
  positions: { slot: Slot; index: number }[];
}

type ItemUpdate = Pick<ShelfItem, 'id'> & Partial<Omit<ShelfItem, 'photoPath'>>;

const initialState: ShelfState = {
  items: [],
  order: { am: [], pm: [], unsorted: [] },
  selectedSlot: 'am',
  defaultLeadDays: 14,
  storedPhotoPaths: [],
  reminderStatus: 'synced',
  reminderRecords: {},
};

/** Adds the defaults of the slice's and its items' fields that the `stored` record lacks. */
export function restoreShelfState(stored: unknown): ShelfState {
  const state = { ...initialState, ...(stored as Partial<ShelfState>) };
  const items = state.items.map((item: Pick<ShelfItem, 'id' | 'name'>) => ({
    ...ITEM_DEFAULTS,
    productType: inferProductType(item.name),
    ...item,
  }));
  return { ...state, items };
}

function findItem(state: ShelfState, itemId: string): ShelfItem | undefined {
  return state.items.find(({ id }) => id === itemId);
}

export function isActive(item: ShelfItem): boolean {
  return !item.pausedAt;
}

export function getIngredientLists(
  report: ProductReport,
): Pick<ShelfItem, 'ingredientNames' | 'irritantNames'> {
  const irritants = report.ingredientDetails.filter(({ isIrritant }) => isIrritant);
  return { ingredientNames: report.ingredients, irritantNames: irritants.map(({ name }) => name) };
}

function unlinkReport(state: ShelfState, reportId: string): void {
  for (const item of state.items) {
    if (item.productReportId === reportId) item.productReportId = null;
  }
}

function findSlots(state: ShelfState, itemId: string): Slot[] {
  return SLOTS.filter((slot) => state.order[slot].includes(itemId));
}

function getSlots(placement: Placement): [Slot, ...Slot[]] {
  return placement === 'both' ? ['am', 'pm'] : [placement];
}

function upsertItem(state: ShelfState, item: ShelfItem): void {
  const index = state.items.findIndex(({ id }) => id === item.id);
  if (index === -1) state.items.push(item);
  else state.items[index] = item;
  if (item.photoPath !== null && !state.storedPhotoPaths.includes(item.photoPath)) {
    state.storedPhotoPaths.push(item.photoPath);
  }
}

/** Returns the index of the first item in `slot` whose type is applied later, or else the end. */
function findInsertionIndex(state: ShelfState, slot: Slot, itemId: string): number {
  const ranks = new Map(state.items.map((item) => [item.id, getApplicationRank(item)]));
  const index = state.order[slot].findIndex(
    (id) => (ranks.get(id) ?? 0) > (ranks.get(itemId) ?? 0),
  );
  return index === -1 ? state.order[slot].length : index;
}

/** An item of unknown type goes where a serum would. */
function getApplicationRank({ productType }: ShelfItem): number {
  return PRODUCT_TYPES.indexOf(productType ?? 'serum');
}

/** Puts the item in exactly `slots`. It keeps its index in a slot that already holds it. */
function assignSlots(state: ShelfState, itemId: string, slots: Slot[]): void {
  for (const slot of SLOTS) {
    const index = state.order[slot].indexOf(itemId);
    if (slots.includes(slot) && index === -1) {
      state.order[slot].splice(findInsertionIndex(state, slot, itemId), 0, itemId);
    }
    if (!slots.includes(slot) && index !== -1) state.order[slot].splice(index, 1);
  }
}

export const shelfSlice = createSlice({
  name: 'shelf',
  initialState,
  reducers: {
    itemSaved(state, { payload }: PayloadAction<{ item: ShelfItem; placement: Placement }>) {
      const slots = getSlots(payload.placement);
      upsertItem(state, payload.item);
      assignSlots(state, payload.item.id, slots);
      if (!slots.includes(state.selectedSlot)) state.selectedSlot = slots[0];
    },
    itemMoved(state, { payload }: PayloadAction<{ itemId: string; placement: Placement }>) {
      assignSlots(state, payload.itemId, getSlots(payload.placement));
    },
    itemReordered(
      state,
      { payload }: PayloadAction<{ slot: Slot; fromIndex: number; toIndex: number }>,
    ) {
      const itemIds = state.order[payload.slot];
      itemIds.splice(payload.toIndex, 0, ...itemIds.splice(payload.fromIndex, 1));
    },
    itemsUpdated(state, { payload: updates }: PayloadAction<ItemUpdate[]>) {
      for (const update of updates) {
        const item = findItem(state, update.id);
        if (item) Object.assign(item, update);
      }
    },
    itemDeleted(state, { payload: itemId }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== itemId);
      assignSlots(state, itemId, []);
    },
    itemRestored(state, { payload: { item, positions } }: PayloadAction<ItemSnapshot>) {
      upsertItem(state, item);
      assignSlots(state, item.id, []);
      for (const { slot, index } of positions) state.order[slot].splice(index, 0, item.id);
    },
    slotSelected(state, { payload: slot }: PayloadAction<Slot>) {
      state.selectedSlot = slot;
    },
    defaultLeadDaysChanged(state, { payload: leadDays }: PayloadAction<number>) {
      state.defaultLeadDays = leadDays;
    },
    photoDeleted(state, { payload: photoPath }: PayloadAction<string>) {
      state.storedPhotoPaths = state.storedPhotoPaths.filter((path) => path !== photoPath);
    },
    reminderStatusChanged(state, { payload: status }: PayloadAction<ReminderStatus>) {
      state.reminderStatus = status;
    },
    reminderRecordsChanged(state, { payload: records }: PayloadAction<ReminderRecords>) {
      state.reminderRecords = records;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, (state) => {
        // Sign-out cancels the pending reminders, so they must not count as delivered later.
        state.reminderRecords = {};
      })
      .addMatcher(api.endpoints.getProductReport.matchFulfilled, (state, { payload: report }) => {
        const item = state.items.find(({ productReportId }) => productReportId === report.id);
        if (item && report.ingredients.length > 0) Object.assign(item, getIngredientLists(report));
      })
      .addMatcher(api.endpoints.getProductReport.matchRejected, (state, { meta, payload }) => {
        if (isNotFound(payload)) unlinkReport(state, meta.arg.originalArgs.reportId);
      })
      .addMatcher(api.endpoints.deleteProductReport.matchFulfilled, (state, { meta }) => {
        unlinkReport(state, meta.arg.originalArgs.reportId);
      })
      .addMatcher(isHistoryDeleted, (state) => {
        for (const item of state.items) {
          item.productReportId = null;
          item.planLinks = [];
        }
      }),
  selectors: {
    selectShelfItems: (state) => state.items,
    /** The items that are not paused. */
    selectActiveItems: createSelector([(state: ShelfState) => state.items], (items) =>
      items.filter(isActive),
    ),
    /** The linked reports whose ingredient lists the items do not hold yet. */
    selectUnreadReportIds: (state) =>
      state.items.flatMap(
        (item) => (item.ingredientNames.length === 0 && item.productReportId) || [],
      ),
    selectShelfItemCount: (state) => state.items.length,
    selectShelfItem: findItem,
    selectItemByReportId: (state, productReportId: string | undefined) =>
      state.items.find((item) => item.productReportId === productReportId),
    selectPlacement(state, itemId: string): Placement {
      const [slot = 'unsorted', secondSlot] = findSlots(state, itemId);
      return secondSlot ? 'both' : slot;
    },
    selectItemSnapshot(state, itemId: string): ItemSnapshot | undefined {
      const item = findItem(state, itemId);
      const positions = findSlots(state, itemId).map((slot) => ({
        slot,
        index: state.order[slot].indexOf(itemId),
      }));
      return item && { item, positions };
    },
    selectItemsBySlot: createSelector(
      [(state: ShelfState) => state.items, (state: ShelfState) => state.order],
      (items, order): Record<Slot, ShelfItem[]> => {
        const itemById = new Map(items.map((item) => [item.id, item]));
        const listItems = (slot: Slot) => order[slot].flatMap((id) => itemById.get(id) ?? []);
        return { am: listItems('am'), pm: listItems('pm'), unsorted: listItems('unsorted') };
      },
    ),
    selectSelectedSlot: (state) => state.selectedSlot,
    selectDefaultLeadDays: (state) => state.defaultLeadDays,
    selectUnusedPhotoPaths: createSelector(
      [(state: ShelfState) => state.items, (state: ShelfState) => state.storedPhotoPaths],
      (items, paths) => paths.filter((path) => items.every(({ photoPath }) => photoPath !== path)),
    ),
    selectReminderStatus: (state) => state.reminderStatus,
    selectReminderRecords: (state) => state.reminderRecords,
    selectShelfExport: createSelector(
      [
        (state: ShelfState) => state.items,
        (state: ShelfState) => state.order,
        (state: ShelfState) => state.defaultLeadDays,
      ],
      (items, order, defaultLeadDays) => ({ items, order, defaultLeadDays }),
    ),
  },
});

export const shelfActions = shelfSlice.actions;

export const {
  selectActiveItems,
  selectDefaultLeadDays,
  selectItemByReportId,
  selectItemsBySlot,
  selectItemSnapshot,
  selectPlacement,
  selectReminderRecords,
  selectReminderStatus,
  selectSelectedSlot,
  selectShelfExport,
  selectShelfItem,
  selectShelfItemCount,
  selectShelfItems,
  selectUnreadReportIds,
  selectUnusedPhotoPaths,
} = shelfSlice.selectors;

export const selectRoutines = createSelector([selectItemsBySlot], ({ am, pm }): Routines => ({
  am: am.filter(isActive),
  pm: pm.filter(isActive),
}));
