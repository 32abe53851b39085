import type { UnknownAction } from '@reduxjs/toolkit';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { t } from 'i18next';

import type { AppThunk } from '@/state/thunks';
import { showToast } from '@/state/toast';

import { formatIsoDate } from './expiry';
import { selectItemSnapshot, selectShelfItem, shelfActions } from './shelfSlice';
import type { Placement, ShelfItem } from './types';

/** Dispatches `action`, and shows a toast whose Undo restores the item and its positions. */
function dispatchWithUndo(itemId: string, action: UnknownAction, message: string): AppThunk {
  return (dispatch, getState) => {
    const snapshot = selectItemSnapshot(getState(), itemId);
    if (!snapshot) return;
    // The toast comes first: while it offers Undo, the item's photo file is kept.
    dispatch(showToast({ message, undoAction: shelfActions.itemRestored(snapshot) }));
    dispatch(action);
  };
}

export function moveItem({ id, name }: ShelfItem, placement: Placement): AppThunk {
  const action = shelfActions.itemMoved({ itemId: id, placement });
  return dispatchWithUndo(id, action, t(`shelf.toasts.moved.${placement}`, { name }));
}

export function markItemOpened({ id }: ShelfItem): AppThunk {
  const action = shelfActions.itemsUpdated([{ id, openedAt: formatIsoDate(new Date()) }]);
  return dispatchWithUndo(id, action, t('shelf.toasts.opened'));
}

/** Applies the schedules of `items`, and shows a toast whose Undo restores the previous ones. */
export function rescheduleItems(items: readonly ShelfItem[]): AppThunk {
  return (dispatch, getState) => {
    const previousItems = items.flatMap(({ id }) => selectShelfItem(getState(), id) ?? []);
    const createUpdate = (sources: readonly ShelfItem[]) =>
      shelfActions.itemsUpdated(sources.map(({ id, schedule }) => ({ id, schedule })));
    const message = t('shelf.toasts.rescheduled');
    dispatch(showToast({ message, undoAction: createUpdate(previousItems) }));
    dispatch(createUpdate(items));
  };
}

export function pauseItem({ id, name }: ShelfItem): AppThunk {
  const action = shelfActions.itemsUpdated([{ id, pausedAt: formatIsoDate(new Date()) }]);
  return dispatchWithUndo(id, action, t('shelf.toasts.paused', { name }));
}

export function resumeItem({ id, name }: ShelfItem): AppThunk {
  const action = shelfActions.itemsUpdated([{ id, pausedAt: null }]);
  return dispatchWithUndo(id, action, t('shelf.toasts.resumed', { name }));
}

export function deleteItem({ id, name }: ShelfItem): AppThunk {
  return (dispatch) => {
    void notificationAsync(NotificationFeedbackType.Warning);
    const message = t('shelf.toasts.deleted', { name });
    dispatch(dispatchWithUndo(id, shelfActions.itemDeleted(id), message));
  };
}
