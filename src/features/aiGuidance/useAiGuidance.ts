import { useEffect } from 'react';

import { isApiError } from '@/api/errors';
import { api, useGetAiGuidanceQuery, useRequestAiGuidanceMutation } from '@/api/generated/api';
import { getPollingOptions, isUnfinished } from '@/api/jobs';

/** Loads a scan's AI guidance, requests it if the server has none, and polls until it ends. */
export function useAiGuidance(scanId: string) {
  const { currentData: guidance } = api.endpoints.getAiGuidance.useQueryState({ scanId });
  const query = useGetAiGuidanceQuery({ scanId }, getPollingOptions(isUnfinished(guidance)));
  const [requestGuidance, request] = useRequestAiGuidanceMutation();
  const isMissing = isApiError(query.error) && query.error.code === 'not_found';
  const shouldRequest = isMissing && request.isUninitialized;

  useEffect(() => {
    if (shouldRequest) void requestGuidance({ scanId });
  }, [requestGuidance, scanId, shouldRequest]);

  const error = request.error ?? guidance?.errorCode ?? (isMissing ? undefined : query.error);
  return {
    guidance: guidance?.status === 'ready' ? guidance : undefined,
    error: request.isLoading ? undefined : error,
    retryRequest: () => void requestGuidance({ scanId }),
  };
}
