import type { ResponseMigration } from '@/state/storage/responseMigration';

export const profileMigration: ResponseMigration = {
  urlPattern: /^\/profile$/,
  migrateResponse: (profile: object) => ({
    ...profile,
    hasSensitiveSkin: false,
    hasDrySkin: false,
    historyDeletedAt: null,
  }),
};
