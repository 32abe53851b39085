import type { CoreServices } from '@/services/context';

import { browserFileStore } from './fileStore';
import { browserResponseStore } from './responseStore';
import { browserTokenStore } from './tokenStore';

/** Stand-ins for the device services that a browser lacks. */
export const browserServices = {
  tokenStore: browserTokenStore,
  fileStore: browserFileStore,
  responseStore: browserResponseStore,
  async openSystemSettings() {
    window.alert("A phone opens Stipple's system settings here. Use this site's settings instead.");
  },
} satisfies Partial<CoreServices>;
