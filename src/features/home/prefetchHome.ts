import { api } from '@/api/generated/api';
import { getEntitlementArg } from '@/features/billing/useEntitlement';
import { selectUserId } from '@/state/session';
import type { AppThunk } from '@/state/thunks';

const { getEntitlement, getProfile, getScan, listScans } = api.endpoints;

/** Requests what Home shows, so that the network works while the fonts and routes load. */
export function prefetchHome(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectUserId(getState()) === undefined) return;
    const options = { subscribe: false };
    const scanList = dispatch(listScans.initiate({ offset: 0 }, options));
    void dispatch(getProfile.initiate(undefined, options));
    void dispatch(getEntitlement.initiate(getEntitlementArg(), options));
    const scanId = (await scanList).data?.items[0]?.id;
    if (scanId) await dispatch(getScan.initiate({ scanId }, options));
  };
}
