import { useRef, useState } from 'react';

/** Tracks the progress and failure of `action`, and ignores calls while it is pending. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();
  const isLocked = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsPending(true);
    setError(undefined);
    await action(...args).catch(setError);
    setIsPending(false);
    isLocked.current = false;
  }

  return { runAction, isPending, error, clearError: () => setError(undefined) };
}
