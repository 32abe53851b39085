import { isAfter } from 'date-fns/isAfter';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { earlierPhotosRemoved } from '@/features/report/photos/scanPhotosSlice';
import { useAppDispatch } from '@/state/thunks';

import { eraseLocalHistory } from './dataThunks';
import { historyErased, selectErasedUntil } from './historyErasureSlice';

/** Erases this device's copies once for each deletion of the history, on whichever device. */
export function useHistoryErasure(deletedAt: string | null | undefined): void {
  const dispatch = useAppDispatch();
  const erasedUntil = useSelector(selectErasedUntil);

  useEffect(() => {
    if (!deletedAt || !isAfter(deletedAt, erasedUntil ?? 0)) return;
    dispatch(earlierPhotosRemoved(deletedAt));
    void dispatch(eraseLocalHistory()).then(() => dispatch(historyErased(deletedAt)));
  }, [deletedAt, dispatch, erasedUntil]);
}
