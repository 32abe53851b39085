import { useRef } from 'react';

import { isApiError } from '@/api/errors';
import type { EntitlementDetails, Resource } from '@/api/generated/api';
import { useAppDispatch } from '@/state/thunks';

import { findAllowance, projectEntitlement } from './allowances';
import { upgradeRequested } from './upgradeSlice';
import { fetchEntitlement, useEntitlement } from './useEntitlement';
import { useWaitForUpgrade } from './useWaitForUpgrade';

const REFRESH_TIMEOUT_MS = 1500;

/** Resolves to undefined if `promise` rejects or takes longer than `timeoutMs`. */
function resolveWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number) {
  return new Promise<Value | undefined>((resolve) => {
    const timeout = setTimeout(() => resolve(undefined), timeoutMs);
    promise.then(resolve, () => resolve(undefined)).finally(() => clearTimeout(timeout));
  });
}

/**
 * Returns `runWithQuota`, which runs an action if the user has `resource` left. Otherwise, or if
 * the action rejects with a 402, the upgrade sheet opens and the action runs after a purchase.
 * `runWithQuota` resolves to undefined if the user declines or an earlier call is still running.
 *
 * `localCount` is usage that only this device knows: queued captures or shelf items.
 */
export function useQuotaGate(resource: Resource, localCount = 0) {
  const dispatch = useAppDispatch();
  const { entitlement } = useEntitlement();
  const waitForUpgrade = useWaitForUpgrade();
  const isRunningRef = useRef(false);

  function getAllowance(source: EntitlementDetails | undefined) {
    return findAllowance(source && projectEntitlement(source, Date.now()), resource, localCount);
  }

  /** Queries the server first, because a failed job or another phone can have freed quota. */
  async function requestQuota(): Promise<boolean> {
    const latest = await resolveWithTimeout(dispatch(fetchEntitlement()), REFRESH_TIMEOUT_MS);
    const allowance = getAllowance(latest ?? entitlement);
    if (allowance?.remaining !== 0) return true;
    dispatch(upgradeRequested(allowance));
    return waitForUpgrade();
  }

  async function runWithRetry<Result>(action: () => Result): Promise<Awaited<Result> | undefined> {
    try {
      return await action();
    } catch (error) {
      if (!isApiError(error) || error.code !== 'quota_exceeded') throw error;
      return (await waitForUpgrade()) ? runWithRetry(action) : undefined;
    }
  }

  return async function runWithQuota<Result>(action: () => Result) {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    try {
      const allowance = getAllowance(entitlement);
      const isAllowed = (allowance && allowance.remaining !== 0) || (await requestQuota());
      return isAllowed ? await runWithRetry(action) : undefined;
    } finally {
      isRunningRef.current = false;
    }
  };
}
