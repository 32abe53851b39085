import type { ResponseMigration } from '@/state/storage/responseMigration';

export const entitlementMigration: ResponseMigration = {
  urlPattern: /^\/entitlement$/,
  migrateResponse: (entitlement: object) => ({ ...entitlement, usedTrials: [] }),
};
