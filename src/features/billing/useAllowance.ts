import type { Allowance, Resource } from '@/api/generated/api';

import { formatAllowance } from './allowanceLabel';
import { findAllowance } from './allowances';
import { useEntitlement } from './useEntitlement';

interface LabeledAllowance extends Allowance {
  label: string;
  isExhausted: boolean;
}

/** `localCount` is usage that only this device knows: queued captures or shelf items. */
export function useAllowance(resource: Resource, localCount = 0): LabeledAllowance | undefined {
  const allowance = findAllowance(useEntitlement().entitlement, resource, localCount);
  if (!allowance) return undefined;
  return {
    ...allowance,
    label: formatAllowance(allowance),
    isExhausted: allowance.remaining === 0,
  };
}
