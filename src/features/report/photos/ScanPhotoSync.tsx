import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsOnline } from '@/state/device';
import { selectUserId } from '@/state/session';
import { useAppDispatch } from '@/state/thunks';

import { removeOrphanedPhotos, syncScanPhotos } from './scanPhotoFiles';
import { failedPhotosRetried, overduePhotosRemoved, scanPhotosSlice } from './scanPhotosSlice';

/** Stays mounted while signed out, so that the last user's recent photos are deleted too. */
export function ScanPhotoSync() {
  const dispatch = useAppDispatch();
  const state = useSelector(scanPhotosSlice.selectSlice);
  const userId = useSelector(selectUserId);
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => {
    dispatch(overduePhotosRemoved(Date.now()));
    if (!isAppActive || !isOnline) return;
    dispatch(failedPhotosRetried());
    void dispatch(removeOrphanedPhotos());
  }, [dispatch, userId, isAppActive, isOnline]);

  useEffect(() => {
    void dispatch(syncScanPhotos());
  }, [dispatch, state]);

  return null;
}
