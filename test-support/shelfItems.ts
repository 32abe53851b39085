import type { ShelfItem } from '@/features/shelf/types';

/** Builds an unopened item whose id and default name are `id`. */
export function buildShelfItem(id: string, overrides: Partial<ShelfItem> = {}): ShelfItem {
  return {
    id,
    productReportId: null,
    name: id,
    photoPath: null,
    openedAt: null,
    paoMonths: null,
    remindLeadDays: null,
    activeIngredients: [],
    ...overrides,
  };
}
