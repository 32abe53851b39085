import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';

import { useToday } from '@/hooks/clock';

import { useScanDays } from '../progressApi';
import { findCoveringRange } from '../ranges';
import {
  findProductProgress,
  MAX_DAYS_BEFORE_START,
  type ProductProgress,
  type StartedItem,
} from './productProgress';

/**
 * `progress` is undefined until the scan days around the opened date have loaded. The request
 * names only a fixed range, so that the opened date stays on the device.
 */
export function useProductProgress(item: StartedItem) {
  const today = useToday();
  const ageDays = differenceInCalendarDays(today, parseISO(item.openedAt));
  const range = findCoveringRange(ageDays + MAX_DAYS_BEFORE_START);
  const { scanDays, isPartial, isFetching } = useScanDays(range);
  const progress: ProductProgress | undefined = useMemo(
    () => (scanDays && !isPartial ? findProductProgress(item, scanDays, today) : undefined),
    [item, scanDays, isPartial, today],
  );
  return { progress, isFetching };
}
