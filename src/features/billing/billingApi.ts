import { useMemo } from 'react';

import { api, type EntitlementDetails, type PurchaseRequest } from '@/api/generated/api';
import type { Billing, Offer } from '@/services/billing/types';
import { selectUserId } from '@/state/session';
import { useAppDispatch, type AppDispatch, type AppThunk } from '@/state/thunks';

import { purchaseRecorded } from './upgradeSlice';
import { fetchEntitlement, getEntitlementArg } from './useEntitlement';

function recordPurchase(purchaseRequest: PurchaseRequest): AppThunk<Promise<EntitlementDetails>> {
  return async (dispatch) => {
    const arg = getEntitlementArg();
    const entitlement = await dispatch(
      api.endpoints.recordPurchase.initiate({ ...arg, purchaseRequest }, { track: false }),
    ).unwrap();
    // The action that the upgrade sheet resumes must already see the new allowances.
    dispatch(api.util.updateQueryData('getEntitlement', arg, () => entitlement));
    dispatch(purchaseRecorded(entitlement));
    return entitlement;
  };
}

function createBilling(): AppThunk<Billing> {
  return (dispatch, getState, { services }) =>
    services.createBilling({
      getUserId: () => selectUserId(getState()),
      getStorefront: () =>
        dispatch(api.endpoints.getStorefront.initiate(undefined, { subscribe: false })).unwrap(),
      getEntitlement: () => dispatch(fetchEntitlement()),
      recordPurchase: (request) => dispatch(recordPurchase(request)),
    });
}

export function useBilling(): Billing {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch(createBilling()), [dispatch]);
}

export const { useGetOffersQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getOffers: build.query<Offer[], void>({
      async queryFn(_, { dispatch }) {
        try {
          return { data: await (dispatch as AppDispatch)(createBilling()).getOffers() };
        } catch {
          return { error: { status: null, code: 'store_unavailable' } };
        }
      },
    }),
  }),
});
