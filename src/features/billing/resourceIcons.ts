import type { Resource } from '@/api/generated/api';
import type { IconName } from '@/components/ui';

export const RESOURCE_ICONS: Record<Resource, IconName> = {
  scan: 'scan-outline',
  product_scan: 'flask-outline',
  plan: 'list-outline',
  shelf_item: 'albums-outline',
  deep_research: 'telescope-outline',
};
