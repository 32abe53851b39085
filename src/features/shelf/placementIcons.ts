import type { IconName } from '@/components/ui';

import type { Placement } from './types';

export const PLACEMENT_ICONS: Record<Placement, IconName> = {
  am: 'sunny-outline',
  pm: 'moon-outline',
  both: 'repeat-outline',
  unsorted: 'file-tray-outline',
};
