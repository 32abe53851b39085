import { useRef, useState } from 'react';

/** Tracks the progress and failure of `action`, and ignores calls while it is pending. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();
  const isLockedRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsPending(true);
    setError(undefined);
    await action(...args).catch(setError);
    setIsPending(false);
    isLockedRef.current = false;
  }

  return { runAction, isPending, error, clearError: () => setError(undefined) };
}
