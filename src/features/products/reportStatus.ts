import { useEffect } from 'react';

import { api, type JobStatus } from '@/api/generated/api';
import { useAppDispatch } from '@/state/thunks';

const POLLING_INTERVAL_MS = 800;

export function isUnfinished(job: { status: JobStatus } | undefined): boolean {
  return job?.status === 'queued' || job?.status === 'analysing';
}

export function getPollingOptions(shouldPoll: boolean) {
  return { pollingInterval: shouldPoll ? POLLING_INTERVAL_MS : 0, skipPollingIfUnfocused: true };
}

/** A failed job releases its product scan, so the allowance is read again. */
export function useAllowanceRefetch(errorCode: string | null | undefined): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (errorCode) dispatch(api.util.invalidateTags(['entitlement']));
  }, [dispatch, errorCode]);
}
