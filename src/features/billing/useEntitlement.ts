import { useMemo } from 'react';

import {
  api,
  useGetEntitlementQuery,
  type EntitlementDetails,
  type GetEntitlementApiArg,
} from '@/api/generated/api';
import { getTimeZone } from '@/api/timeZone';
import { useCurrentMinute } from '@/hooks/clock';
import type { AppThunk } from '@/state/thunks';

import { projectEntitlement } from './allowances';

export function getEntitlementArg(): GetEntitlementApiArg {
  return { 'Time-Zone': getTimeZone() };
}

/** Resolves to the server's entitlement, or to the stored one if the server is unreachable. */
export function fetchEntitlement(): AppThunk<Promise<EntitlementDetails>> {
  return (dispatch) =>
    dispatch(
      api.endpoints.getEntitlement.initiate(getEntitlementArg(), {
        subscribe: false,
        forceRefetch: true,
      }),
    ).unwrap();
}

/** `entitlement` is undefined until the first response, which can come from the offline cache. */
export function useEntitlement({ refetchesOnMount = false } = {}) {
  const { data, error, refetch } = useGetEntitlementQuery(getEntitlementArg(), {
    refetchOnMountOrArgChange: refetchesOnMount,
  });
  const now = useCurrentMinute();
  const entitlement = useMemo(() => data && projectEntitlement(data, now), [data, now]);
  return { entitlement, error, refetch };
}
