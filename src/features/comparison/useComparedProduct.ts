import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import type { ProductReport } from '@/api/generated/api';
import { useVerdict } from '@/features/products/useVerdict';
import { selectActiveItems } from '@/features/shelf/shelfSlice';

import type { ComparedProduct } from './recommendation';
import { findShelfOverlaps, listOtherItems } from './shelfOverlaps';

/** Adds what only this phone knows about `report`. Paused shelf products do not count. */
export function useComparedProduct(report: ProductReport): ComparedProduct {
  const shelfItems = useSelector(selectActiveItems);
  // A report that has one conflict can still predate a new avoid term.
  const isOutdated = useVerdict({ ...report, verdict: 'no_conflicts' }) === 'outdated';
  const overlaps = useMemo(
    () =>
      listOtherItems(report, shelfItems).length > 0 ? findShelfOverlaps(report, shelfItems) : null,
    [report, shelfItems],
  );
  const isFullyChecked =
    report.incompleteCauses.length === 0 && report.verdict !== 'incomplete' && !isOutdated;
  return { report, isFullyChecked, overlaps };
}
