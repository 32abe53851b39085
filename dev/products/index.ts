import type { ProductServices } from '@/services/products';

export function createDevProductServices(): ProductServices {
  return {};
}
