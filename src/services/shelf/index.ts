export type ShelfServices = object;

export function createShelfServices(): ShelfServices {
  return {};
}
