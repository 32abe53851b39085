import type { AccountServices } from '@/services/account';

export function createDevAccountServices(): AccountServices {
  return {};
}
