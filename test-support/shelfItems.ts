import { ITEM_DEFAULTS, type ShelfItem } from '@/features/shelf/types';

/** Builds an unopened item whose id and default name are `id`. */
export function buildShelfItem(id: string, overrides: Partial<ShelfItem> = {}): ShelfItem {
  return { ...ITEM_DEFAULTS, id, name: id, ...overrides };
}
