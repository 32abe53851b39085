import { useSelector } from 'react-redux';

import { useQuotaGate } from '@/features/billing/useQuotaGate';

import { selectShelfItemCount } from './shelfSlice';

/** Returns a function that runs an action if the tier allows another item. */
export function useShelfQuotaGate() {
  return useQuotaGate('shelf_item', useSelector(selectShelfItemCount));
}
