import { useEffect } from 'react';

import { api } from '@/api/generated/api';
import { useAppDispatch } from '@/state/thunks';

/** Refetches the allowances when a job ends without using the quota that it reserved. */
export function useAllowanceRefetch(hasReleasedQuota: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (hasReleasedQuota) dispatch(api.util.invalidateTags(['entitlement']));
  }, [dispatch, hasReleasedQuota]);
}
