import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useRefreshProductReportMutation } from '@/api/generated/api';
import { useQuotaGate } from '@/features/billing/useQuotaGate';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function useRefresh(reportId: string) {
  const runWithQuota = useQuotaGate('product_scan');
  const [requestRefresh, { isLoading }] = useRefreshProductReportMutation();
  // The key changes only after an accepted request, so a retry never uses a second scan.
  const [idempotencyKey, setIdempotencyKey] = useState(randomUUID);

  const { runAction, error } = useAsyncAction(() =>
    runWithQuota(async () => {
      await requestRefresh({ reportId, 'Idempotency-Key': idempotencyKey }).unwrap();
      setIdempotencyKey(randomUUID());
    }),
  );
  return { refreshReport: runAction, isRequesting: isLoading, error };
}
