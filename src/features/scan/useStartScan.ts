import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import { useSelector } from 'react-redux';

import { useAllowance } from '@/features/billing/useAllowance';
import { useQuotaGate } from '@/features/billing/useQuotaGate';

import { isCaptureUnfinished, selectCaptures } from './captureQueueSlice';

/** Counts the captures that hold today's quota before the stored entitlement shows it. */
function usePendingCaptureCount(): number {
  const captures = useSelector(selectCaptures);
  return captures.filter((capture) => isCaptureUnfinished(capture) && isToday(capture.capturedAt))
    .length;
}

export function useScanAllowance() {
  return useAllowance('scan', usePendingCaptureCount());
}

/** Returns a function that opens the scan, or the upgrade sheet if no scan is left today. */
export function useStartScan(openScan = () => router.navigate('/scan')): () => void {
  const runWithQuota = useQuotaGate('scan', usePendingCaptureCount());
  return () => void runWithQuota(openScan);
}
