import type { ShelfServices } from '@/services/shelf';

export function createDevShelfServices(): ShelfServices {
  return {};
}
