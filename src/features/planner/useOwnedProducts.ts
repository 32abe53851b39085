import { useSelector } from 'react-redux';

import type { PlanSummary } from '@/api/generated/api';
import { useAppDispatch } from '@/state/thunks';

import {
  ownershipToggled,
  selectOwnedProductIds,
  type OwnedStepsRootState,
} from './ownedStepsSlice';
import { sumAmounts } from './prices';

export function useOwnedProducts({ id: planId, products }: PlanSummary) {
  const dispatch = useAppDispatch();
  const ownedIds = useSelector((state: OwnedStepsRootState) =>
    selectOwnedProductIds(state, planId),
  );
  const isOwned = (productId: string) => ownedIds.includes(productId);
  return {
    isOwned,
    remainingCost: sumAmounts(products.map(({ id, estPrice }) => (isOwned(id) ? 0 : estPrice))),
    toggleOwnership: (productId: string) => dispatch(ownershipToggled({ planId, productId })),
  };
}
