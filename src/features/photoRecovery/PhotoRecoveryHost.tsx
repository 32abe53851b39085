import { router } from 'expo-router';
import { useEffect } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useAppDispatch, type AppThunk } from '@/state/thunks';

import { photoRecovered, selectPickerRoute } from './photoRecoverySlice';

function recoverPhoto(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const route = selectPickerRoute(getState());
    if (!route) return;
    const photo = await services.readPendingPhoto();
    if (!photo) return;
    dispatch(photoRecovered(photo));
    router.navigate(route);
  };
}

/** Reopens the screen whose picker returned after Android had destroyed the activity. */
export function PhotoRecoveryHost() {
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isAppActive) void dispatch(recoverPhoto());
  }, [dispatch, isAppActive]);

  return null;
}
