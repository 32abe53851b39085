import { useCallback, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { selectUpgradeState } from './upgradeSlice';

/**
 * Returns a function that waits until the upgrade sheet closes, and resolves to true if a purchase
 * lifted the limit. It never resolves after the calling component unmounts.
 */
export function useWaitForUpgrade(): () => Promise<boolean> {
  const upgradeState = useSelector(selectUpgradeState);
  const resolveRef = useRef<(wasLimitLifted: boolean) => void>(null);

  useEffect(() => {
    if (!upgradeState.exhaustedAllowance) resolveRef.current?.(upgradeState.wasLimitLifted);
  }, [upgradeState]);

  return useCallback(
    () =>
      new Promise((resolve) => {
        resolveRef.current = resolve;
      }),
    [],
  );
}
