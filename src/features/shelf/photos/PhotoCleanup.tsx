import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useAppDispatch } from '@/state/thunks';
import { selectToast } from '@/state/toast';

import { deleteUnusedPhotos } from './photoFiles';
import { selectShelfItems } from '../shelfSlice';

export function PhotoCleanup() {
  const dispatch = useAppDispatch();
  const items = useSelector(selectShelfItems);
  const canUndo = useSelector(selectToast)?.undoAction !== undefined;

  useEffect(() => {
    void dispatch(deleteUnusedPhotos());
  }, [dispatch, items, canUndo]);

  return null;
}
