import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import type { ProductReport } from '@/api/generated/api';
import { useVerdict } from '@/features/products/useVerdict';
import { useRoutine } from '@/features/routine/useRoutine';
import { getExpiry } from '@/features/shelf/expiry';
import { selectActiveItems } from '@/features/shelf/shelfSlice';
import { useToday } from '@/hooks/clock';

import type { ComparedProduct } from './recommendation';
import { findShelfOverlaps, type UsedProduct } from './shelfOverlaps';

/** The unpaused shelf items and the followed plan's other steps, without the reported product. */
function useOtherProducts(reportId: string): UsedProduct[] {
  const shelfItems = useSelector(selectActiveItems);
  const today = useToday();
  const { steps } = useRoutine();
  return useMemo(() => {
    const stepsById = new Map([...steps.am, ...steps.pm].map((step) => [step.id, step]));
    return [
      ...shelfItems
        .filter(({ productReportId }) => productReportId !== reportId)
        .map((item) => ({ ...item, isExpired: getExpiry(item, today)?.status === 'expired' })),
      ...[...stepsById.values()].filter(({ item }) => !item).map((step) => ({ ...step, id: null })),
    ];
  }, [reportId, shelfItems, steps, today]);
}

/** Adds what only this phone knows about `report`. */
export function useComparedProduct(report: ProductReport): ComparedProduct {
  const otherProducts = useOtherProducts(report.id);
  // A report that has one conflict can still predate a new avoid term.
  const isOutdated = useVerdict({ ...report, verdict: 'no_conflicts' }) === 'outdated';
  const overlaps = useMemo(
    () => (otherProducts.length > 0 ? findShelfOverlaps(report, otherProducts) : null),
    [report, otherProducts],
  );
  const isFullyChecked =
    report.incompleteCauses.length === 0 && report.verdict !== 'incomplete' && !isOutdated;
  return { report, isFullyChecked, overlaps };
}
