import { useId, useLayoutEffect, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

let openModalIds: string[] = [];
const listeners = new Set<() => void>();

function setOpenModalIds(ids: string[]): void {
  openModalIds = ids;
  listeners.forEach((listener) => listener());
}

function subscribeToQueue(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Returns whether an open modal may be visible. iOS refuses to present a second modal and never
 * retries, so there a modal waits until the earlier ones are closed.
 */
export function useModalQueue(isOpen: boolean): boolean {
  const id = useId();
  const isFirst = useSyncExternalStore(subscribeToQueue, () => openModalIds[0] === id);

  useLayoutEffect(() => {
    if (!isOpen) return;
    setOpenModalIds([...openModalIds, id]);
    return () => setOpenModalIds(openModalIds.filter((openId) => openId !== id));
  }, [id, isOpen]);

  return isOpen && (isFirst || Platform.OS !== 'ios');
}

export function useOpenModalCount(): number {
  return useSyncExternalStore(subscribeToQueue, () => openModalIds.length);
}
