import { useIsFocused, useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import type { Photo } from '@/services/photoPicker';
import { useAppDispatch } from '@/state/thunks';

import { photoDelivered, pickerScreenFocused, selectRecoveredPhoto } from './photoRecoverySlice';

/**
 * For a screen that opens the photo picker. If Android destroys the activity meanwhile,
 * `PhotoRecoveryHost` reopens the screen and `onRecovered` receives the photo once.
 */
export function useRecoveredPhoto(onRecovered: (photo: Photo) => void): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const pathname = usePathname();
  const params = useLocalSearchParams();
  const photo = useSelector(selectRecoveredPhoto);
  const getParams = useEffectEvent(() => params);
  const deliverPhoto = useEffectEvent(onRecovered);

  useEffect(() => {
    if (isFocused) dispatch(pickerScreenFocused({ pathname, params: getParams() }));
  }, [dispatch, isFocused, pathname]);

  useEffect(() => {
    if (!isFocused || !photo) return;
    dispatch(photoDelivered());
    deliverPhoto(photo);
  }, [dispatch, isFocused, photo]);
}
