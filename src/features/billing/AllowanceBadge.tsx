import type { Resource } from '@/api/generated/api';
import { Badge } from '@/components/ui';

import { RESOURCE_ICONS } from './resourceIcons';
import { useAllowance } from './useAllowance';

export function AllowanceBadge({ resource }: { resource: Resource }) {
  const allowance = useAllowance(resource);
  if (!allowance) return null;
  return allowance.isExhausted ? (
    <Badge label={allowance.label} icon="lock-closed-outline" color="warning" />
  ) : (
    <Badge label={allowance.label} icon={RESOURCE_ICONS[resource]} color="primary" />
  );
}
