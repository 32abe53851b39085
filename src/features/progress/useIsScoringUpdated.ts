import type { Scan } from '@/api/generated/api';

import { useRecentProgress } from './progressApi';

/** Whether the scan day before that of `scan` has another analyzer version. */
export function useIsScoringUpdated({ scanDay, analyzerVersion }: Scan): boolean {
  const scanDays = useRecentProgress().data?.scanDays ?? [];
  const previousDay = scanDays.filter((day) => day.scanDay < scanDay).at(-1);
  return previousDay !== undefined && previousDay.analyzerVersion !== analyzerVersion;
}
